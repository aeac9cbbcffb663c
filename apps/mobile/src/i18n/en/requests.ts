export const requests = {
  title: 'Requests',
  explanation: 'They won’t know you’ve seen this until you accept. Anyone can choose any name.',
  claimedName: '“{{name}}”',
  claimedNameLabel: 'someone who calls themself {{name}}',
  openProfile: 'Profile of {{name}}',
  openRequest: 'Request from {{name}}, {{address}}, {{time}}: {{preview}}',
  unreadable: 'This message can’t be shown yet.',
  loadFailed: 'Couldn’t load your requests',
  accept: 'Accept',
  decline: 'Decline',
  block: 'Block',
  report: 'Report',
  actionLabel: '{{action}} {{name}}',
  declineDialog: {
    title: 'Decline {{name}}?',
    message:
      'Their messages are deleted from this phone. They aren’t told, and can send a new request.',
    done: 'Request declined',
  },
  lookAlike: {
    name: 'Same name as your contact {{name}} ({{address}}), but a different address.',
    alias: 'Same alias as your contact {{name}}, but a different address. Be careful.',
  },
  menu: 'More options',
  declineAll: {
    action: 'Decline all',
    title_one: 'Decline {{count}} request?',
    title_other: 'Decline all {{count}} requests?',
    message:
      'All their messages are deleted from this phone. Nobody is told, and they can send new requests.',
    done: 'All requests declined',
  },
  empty: {
    title: 'No requests',
    message: 'When someone new writes to you, their message waits here until you accept it.',
  },
} as const;
