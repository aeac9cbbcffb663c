import { screen } from '@testing-library/react-native';

import { pressControl, pressInModal } from '../../../test/interactions';
import { createEnvironment, renderApp } from '../../../test/render-app';

test('an unblock made offline shows as pending until the network returns', async () => {
  const { alice, bob } = await createEnvironment().createChat();
  await alice.client.blocks.blockContact(await alice.getContactId(bob));
  const app = await renderApp(alice, { route: { name: 'Blocked' } });
  await app.setOnline(false);

  await pressControl(/^Unblock/);
  await pressInModal('Unblock');
  expect(await screen.findByText(/Unblock pending/)).toBeOnTheScreen();
  await app.setOnline(true);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
