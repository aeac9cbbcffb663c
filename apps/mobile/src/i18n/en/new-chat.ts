export const newChat = {
  title: 'New chat',
  fieldLabel: 'Address or alias',
  fieldHint: 'A full address, a link, a 5-character alias, or alias@server.',
  hostHint: 'Waxwing will look for this person on {{host}}.',
  inviteLink: 'That’s an invite to a server, not a person. To use it, choose Add account.',
  scan: 'Scan a code',
  inPerson: 'Together in person?',
  scanTheirCode: 'Scan their code',
  showMyCode: 'Show my code',
  find: 'Find',
  openChat: 'Open chat',
  keyMatches: 'Key matches this address',
  aliasNote:
    'An alias is only a shortcut. To be sure who this is, compare the full address or scan their code.',
  addressNote: 'They see the same safety number on your profile. Compare it to be sure.',
  knownContact: 'You know this person as {{name}}.',
  pendingRequest: 'This person has sent you a request. Opening the chat accepts it.',
  keyMismatch: {
    message:
      '{{host}} gave a key that belongs to someone else. Nothing was sent. Check the address with this person another way.',
    checkAgain: 'Check again',
    unchanged: 'The key still doesn’t match. Nothing was sent.',
  },
} as const;
