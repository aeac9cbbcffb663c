import { renderConversation, typeMessage } from '../../../test/conversation';
import { pressControl } from '../../../test/interactions';
import { actAndSettle } from '../../../test/render-app';

test('a message is sent while the system reports no network but the servers answer', async () => {
  const { alice, bob, platform } = await renderConversation();
  await actAndSettle(() => platform.network.setConnected(false));

  typeMessage('Still connected');
  await pressControl('Send');

  expect(await actAndSettle(() => bob.listBodies(alice))).toEqual(['Still connected']);
});
