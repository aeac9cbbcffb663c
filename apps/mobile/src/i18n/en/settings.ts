export const settings = {
  title: 'Settings',
  sections: { notifications: 'Notifications', app: 'App' },
  blocked: 'Blocked',
  accounts: { editName: 'Edit display name' },
  displayName: {
    title: 'Display name',
    label: 'Your name',
    hint: 'People see it with your next message. It’s encrypted, so no server can read it.',
    saved: 'Display name saved',
    loadFailed: 'Couldn’t load your name',
    discardTitle: 'Discard your changes?',
    discardMessage: 'Your new display name hasn’t been saved.',
  },
  push: {
    title: 'Push method',
    intro:
      'A push only wakes Waxwing. It carries no text and no sender: this phone fetches and decrypts each message itself.',
    choices: 'Wake this phone through',
    sharedChoice: 'Your accounts share one push service. “None” applies to this account only.',
    unifiedpush: 'UnifiedPush · {{name}}',
    unifiedpushDetail: 'Through the {{name}} app on this phone',
    fcm: 'FCM',
    fcmDetail: 'Firebase Cloud Messaging, through Google Play services',
    none: 'None',
    noneDetail: 'Check only while Waxwing is open',
    backgroundRefresh: 'Background refresh',
    closedAppHint: 'Messages arrive only while Waxwing is open.',
    failedHint: 'Push isn’t working. Messages arrive only while Waxwing is open.',
    backgroundRefreshHint:
      'iOS decides when Waxwing may check for messages, so delivery may be delayed.',
    installNote:
      'No UnifiedPush distributor is installed. A distributor, such as ntfy, is a small app that delivers pushes without Google.',
    findDistributor: 'Find a distributor',
    status: {
      updating: 'Setting up…',
      ready: 'Push is on',
      readyDetail: 'Set up with {{host}}.',
      failed: 'Push isn’t working',
      disabled: 'Push is off',
      noDistributor: 'No push service found',
      fcmFailed: 'Google Play services didn’t answer. Check your connection.',
      unifiedpushFailed: '{{name}} refused or didn’t answer. Check that it’s running and online.',
    },
    test: {
      send: 'Send a test notification',
      accepted: 'Sent. The notification should appear in a few seconds.',
      gone: 'Your server’s push address for this phone had expired, so Waxwing asked for a new one. Send another test.',
      rejected:
        'The push service refused your server’s push. Check the service’s access settings, or choose another.',
      unavailable:
        'The push service is busy, or this phone isn’t connected to it. Try again in a moment.',
      unreachable: 'Your server can’t reach the push service. Try again later, or choose another.',
      private_address:
        'The push service is on a private network, which your server won’t call. Ask its admin to add that network to WAXWING_ALLOWED_PRIVATE_NETWORKS.',
    },
  },
  permission: {
    title: 'Permission',
    on: 'On',
    off: 'Off',
    offNotice: 'Notifications are turned off for Waxwing.',
    turnOn: 'Turn on',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: {
    title: 'About and licences',
    version: 'Version {{version}}',
    summary:
      'Waxwing is free software under the GNU Affero General Public License, version 3. It comes with no warranty.',
    licences: 'Open-source licences',
  },
  removal: {
    action: 'Remove account',
    title: 'Remove this account?',
    message:
      'This deletes {{address}} from its server, and its keys, chats and contacts from this phone. It cannot be undone, and the address can never be used again.',
    messageWithoutKey:
      'This deletes the account’s keys, chats and contacts from this phone. It cannot be undone, and the address can never be used again.',
    failedTitle: 'Couldn’t remove it from the server',
    failedMessage:
      '{{reason}}\n\nYou can still remove it from this phone. That cannot be undone: your address stays on the server, and nobody can use or delete it.',
    keyUnreadable: 'This phone can’t read the key that proves the account is yours.',
    last_admin: 'You’re its only admin. Make someone else an admin first.',
    unreachable: 'Your server can’t be reached. Check your connection, or try again later.',
    removeFromPhone: 'Remove from this phone',
    done: 'Account removed',
  },
} as const;
