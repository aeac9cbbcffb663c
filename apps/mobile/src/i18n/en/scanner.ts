export const scanner = {
  invite: {
    title: 'Scan an invite',
    instruction: 'Point the camera at the QR code from your server’s admin.',
    fallback: 'Type it instead',
  },
  contact: {
    title: 'Scan their code',
    instruction: 'Ask them to open My identity in Waxwing, and point the camera at their code.',
    fallback: 'Type it instead',
  },
  verification: {
    title: 'Scan to verify',
    instruction: 'Ask them to open My identity in Waxwing, and point the camera at their code.',
    fallback: 'Compare numbers',
  },
  rejections: {
    foreignCode: 'That isn’t a Waxwing code. Try another one.',
    expectedInvite: 'That’s a person’s code, not an invite. Ask the server’s admin for an invite.',
    expectedContact: 'That’s an invite to a server, not a person’s code. Ask for their own code.',
  },
  askingForCamera: 'Waxwing uses the camera only to read the code. No picture is kept.',
  denied: {
    title: 'Camera access is off',
    message: 'Allow the camera in your phone’s settings to scan, or carry on without it.',
    openSettings: 'Open settings',
  },
  unavailable: {
    title: 'The camera isn’t available',
    message:
      'This phone has no camera that Waxwing can use right now. You can carry on without it.',
  },
  saveFailed: 'Couldn’t check the code',
  match: 'The code matches. Marked as verified.',
  mismatch: {
    title: 'This code does not match',
    message:
      'It belongs to a different address, so the person showing it may not be the one in this chat. If they have several accounts, ask them to show the right one.',
    scanAgain: 'Scan again',
  },
} as const;
