export const notifications = {
  channelName: 'Messages',
  newMessage: 'New message',
  newReport: 'New report',
  test: {
    title: 'Test notification',
    body: 'Your server can wake Waxwing on this phone.',
  },
} as const;
