export const chats = {
  title: 'Chats',
  newChat: 'New chat',
  requests: 'Requests ({{count}})',
  loadFailed: 'Couldn’t load your chats',
  status: {
    connecting: 'Connecting…',
    offline: 'Offline',
    unreachable: 'No answer',
    suspended: 'Suspended',
    unknown: 'Not registered',
  },
  empty: {
    title: 'No chats yet – scan or enter an address.',
    startChat: 'Start a chat',
    showCode: 'Show my code',
  },
  notice: {
    offline_zero: 'You’re offline. New messages arrive when you’re back.',
    offline_one: 'You’re offline. {{count}} message will send later.',
    offline_other: 'You’re offline. {{count}} messages will send later.',
    unreachable_zero: 'Your server isn’t answering. New messages arrive when it’s back.',
    unreachable_one: 'Your server isn’t answering. {{count}} message will send later.',
    unreachable_other: 'Your server isn’t answering. {{count}} messages will send later.',
    suspended:
      'Your account is suspended. You can read your chats, but not send or receive. Ask your server’s admin.',
    unknown: 'Your server no longer knows your account.',
  },
  row: {
    draft: 'Draft:',
    blocked: 'Blocked',
    noMessages: 'No messages yet',
    pinned: 'Has a pinned message',
    unreadCount: '{{count}} unread',
    you: 'You:',
  },
  search: {
    chats: 'Chats',
    messages: 'Messages',
    failed: 'Couldn’t search your chats',
    noResults: 'No results',
    noResultsMessage: 'No name or message matches. Check the spelling, or try fewer words.',
  },
} as const;
