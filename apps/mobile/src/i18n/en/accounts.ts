export const accounts = {
  switcher: {
    title: 'Accounts',
    open: 'Accounts and settings',
    openWithUnread: 'Accounts and settings, {{count}} unread in other accounts',
    openWithPending: 'Accounts and settings, something needs your attention',
    switchTo: 'Switch to {{name}}',
    addAccount: 'Add account',
    myIdentity: 'My identity',
    serverAdmin: 'Server admin',
    reportCount_one: '{{count}} report',
    reportCount_other: '{{count}} reports',
    settings: 'Settings',
  },
  row: {
    unnamed: 'Account',
    active: 'Current account',
    unreadCount: '{{count}} unread',
    requestCount_one: '{{count}} request',
    requestCount_other: '{{count}} requests',
    suspended: 'Suspended',
    unknown: 'Not registered',
    unavailable: 'Can’t be opened',
  },
  unavailable: {
    storage_unreadable: {
      title: 'Waxwing can’t read its storage',
      message:
        'Nothing has been deleted. Unlock your phone and try again. If that doesn’t help, restart the phone.',
    },
    keychain_locked: {
      title: 'Your keys are locked',
      message:
        'This phone isn’t letting Waxwing read your keys right now. Nothing has been deleted. Unlock the phone and try again, or restart it.',
    },
    key_missing: {
      title: 'This account’s key is gone',
      message:
        'Without it, these chats can’t be read. This can happen after restoring a phone from a backup. Remove the account to start again with a new address.',
    },
    database_missing: {
      title: 'This account’s chats are gone',
      message:
        'The key is still on this phone, but its chats and contacts aren’t. This can happen after reinstalling Waxwing. Remove the account to start again with a new address.',
    },
    database_unreadable: {
      title: 'Your chats can’t be read',
      message:
        'Nothing has been deleted. Check that this phone has free storage and try again. If that doesn’t help, remove the account to start again with a new address.',
    },
    stillUnavailable: 'It still can’t be opened. Nothing was deleted.',
    remove: 'Remove account',
  },
  registerAgain: {
    title: 'Register again',
    explanation:
      '{{host}} no longer has your account, so you can’t send or receive. Your key and chats are safe on this phone. Register again to keep them and the same address.',
    inviteHint: 'Only if the server asks for one.',
    closed: 'Registration is closed. Ask the server’s admin to open it.',
    success: 'You’re registered again',
    discardTitle: 'Leave without registering?',
    discardMessage: 'The invite code that you typed won’t be kept.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Waxwing couldn’t show this screen. Your chats are safe.',
  },
} as const;
