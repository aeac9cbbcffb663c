/** The FlashList props that the chat list and the search results share. */
export const CHAT_LIST_PROPS = {
  // Otherwise a chat that moves to the top would be inserted above the viewport.
  maintainVisibleContentPosition: { disabled: true },
  // A screenful of rows is rendered and measured in one pass, instead of two rows at a time.
  overrideProps: { initialDrawBatchSize: 12 },
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;
