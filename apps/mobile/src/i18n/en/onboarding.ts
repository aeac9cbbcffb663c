export const onboarding = {
  welcome: {
    wordmark: 'waxwing',
    tagline: 'Private messages,\non a server you choose.',
    connect: 'Connect to a server',
    pendingContact: 'Create your identity first. The contact link you opened comes up right after.',
  },
  scanInvite: 'Scan an invite',
  title: 'Choose your server',
  server: {
    label: 'Server address',
    placeholder: 'chat.example.org',
    hint: 'Or paste an invite link.',
    required: 'Enter a server address, or scan an invite.',
    isPerson: 'That’s a person’s address. Enter a server, like chat.example.org.',
    isIpAddress: 'An IP address won’t work. Enter the server’s name, like chat.example.org.',
    unchecked: 'Waxwing hasn’t contacted this server yet.',
    check: 'Check server',
    checking: 'Looking for {{host}}…',
    found: 'Server found',
    existingAccount: 'You already have an account on this server.',
    useExistingAccount: 'Use it',
  },
  policy: { open: 'Open to all', invite_only: 'Invite only', closed: 'Closed' },
  inviteCode: {
    label: 'Invite code',
    hint: {
      open: 'Only if you were given one.',
      invite_only: 'Ask someone who runs this server for a code.',
      closed: 'This server takes no new accounts, except with an admin’s code from its operator.',
    },
    notNeeded: '{{message}} This server is open, so you can also join without one.',
    contactHint: 'You’ll start in a chat with {{address}}.',
  },
  name: {
    label: 'Your name',
    required: 'Enter the name that your contacts will see.',
    tooLong: 'Use {{limit}} characters or fewer.',
  },
  lostPhoneWarning:
    'Your identity lives only on this phone. If you lose the phone, nobody can recover it.',
  create: 'Create my identity',
  discard: { title: 'Leave without an identity?', message: 'What you typed here won’t be kept.' },
  discardWhileCreating: {
    title: 'Discard this form?',
    message:
      'Your identity is already being created, and leaving doesn’t stop that. If it fails, what you typed won’t be kept.',
  },
  invalidLink: 'That Waxwing link is incomplete or damaged. Ask for it again.',
} as const;
