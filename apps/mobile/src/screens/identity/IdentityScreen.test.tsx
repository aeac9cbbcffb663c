import { screen } from '@testing-library/react-native';
import { parsePeerInput } from '@waxwing/protocol';

import { pressControl } from '../../../test/interactions';
import { createEnvironment, renderApp } from '../../../test/render-app';

async function renderIdentity() {
  const phone = await createEnvironment().createPhone('Alex');
  const { platform } = await renderApp(phone, { route: { name: 'Identity' } });
  return { address: phone.address, platform };
}

it('copies the full address', async () => {
  const { address, platform } = await renderIdentity();
  await pressControl('Copy address');
  expect(platform.clipboard.text).toBe(address);
});

it('shares a text that New chat reads as the address', async () => {
  const { address, platform } = await renderIdentity();
  await pressControl('Share');
  expect(platform.sharing.sharedTexts.map(parsePeerInput)).toEqual([{ kind: 'address', address }]);
});

it('says so if sharing fails', async () => {
  const { platform } = await renderIdentity();
  jest.spyOn(platform.sharing, 'shareText').mockRejectedValue(new Error('No activity'));
  await pressControl('Share');
  expect(screen.getByText(/^Sharing didn’t work/)).toBeOnTheScreen();
});
