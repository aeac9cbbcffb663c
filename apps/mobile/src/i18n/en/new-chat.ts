export const newChat = {
  title: 'New chat',
  fieldLabel: 'Address or alias',
  fieldHint: 'A full address, a link, a 5-character alias, or alias@server.',
  hostHint: 'Waxwing will look for this person on {{host}}.',
  mistakes: {
    inviteLink:
      'That’s an invite to a server, not a person. To use it, choose Add account in Settings.',
    invalidAlias: 'An alias never has an 8 or a 9. Check it and try again.',
    name: 'People can’t be found by name. Ask for their address or 5-character alias.',
    missingHost: 'The server is missing. Add the @ and everything after it.',
    invalidHost: 'The part after the @ should be a server, like chat.example.org.',
    invalidAccountId:
      'The part before the @ is cut off or mistyped. An alias has 5 characters, and a full address 26.',
  },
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
  discardTitle: 'Leave without a chat?',
  discardMessage: 'What you typed here won’t be kept.',
  keyMismatch: {
    message:
      '{{host}} gave a key that belongs to someone else. Nothing was sent. Check the address with this person another way.',
    checkAgain: 'Check again',
    unchanged: 'The key still doesn’t match. Nothing was sent.',
  },
} as const;
