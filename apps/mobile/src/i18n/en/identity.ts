export const identity = {
  title: 'My identity',
  alias: 'Alias',
  qrCode: 'QR code of your address',
  copyAddress: 'Copy address',
  copied: 'Address copied',
  share: 'Share',
  shareText: 'Write to me on Waxwing: {{link}}',
  shareFailed: 'Sharing didn’t work. Try copying it instead.',
} as const;
