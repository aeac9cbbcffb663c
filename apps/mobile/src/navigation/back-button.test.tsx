import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderConversation, runMessageAction } from '../../test/conversation';
import { enterText, pressBackButton } from '../../test/interactions';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describeOnAndroid('the back button', () => {
  it('cancels a reply, and stays in the chat', async () => {
    await renderConversation([{ body: 'Question' }]);
    await runMessageAction('Question', 'Reply');
    await pressBackButton();
    expect(screen.queryByText(/^Replying to/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  it('leaves the chat if the reply has text, and keeps both as the draft', async () => {
    const { alice, contactId } = await renderConversation([{ body: 'Question' }]);
    await runMessageAction('Question', 'Reply');
    await enterText('Message', 'Answer');
    await pressBackButton();
    expect(await alice.client.chats.getConversation(contactId)).toMatchObject({
      draft: 'Answer',
      draftOriginal: { body: 'Question' },
    });
  });

  it('clears the search of the chat list', async () => {
    await renderConversation([{ body: 'Question' }]);
    await pressBackButton();
    await enterText('Search', 'zeppelin');
    await pressBackButton();
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });
});
