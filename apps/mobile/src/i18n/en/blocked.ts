export const blocked = {
  title: 'Blocked',
  explanation: 'Messages from these people are discarded on this phone. They aren’t told.',
  loadFailed: 'Couldn’t load who is blocked',
  unblock: 'Unblock',
  unblockLabel: 'Unblock {{name}}',
  unblockPending: 'Unblock pending. It takes effect once this phone reaches your server.',
  unblockDialog: {
    title: 'Unblock {{name}}?',
    message: 'They can write to you again. What they sent while blocked stays discarded.',
  },
  blockDialog: {
    title: 'Block {{name}}?',
    message:
      'Their new messages are discarded, and your queued ones aren’t sent. They aren’t told.',
    requestMessage:
      'Their request is hidden, and their new messages are discarded. They aren’t told.',
    confirm: 'Block',
    done: '{{name}} is blocked',
  },
  empty: {
    title: 'Nobody is blocked',
    message: 'You can block someone from their request or their profile. They aren’t told.',
  },
} as const;
