import type { AccountName } from './people';

export interface DemoMessage {
  readonly from: AccountName;
  readonly text: string;
  /** The text of an earlier message of the same conversation. */
  readonly replyTo?: string;
  readonly isPinned?: boolean;
  /** The recipient has not read it. Later messages in that direction must be unread too. */
  readonly isUnread?: boolean;
}

/** Messages that follow each other a minute apart. */
export interface DemoExchange {
  readonly start: { daysAgo: number; hour: number; minute: number } | { minutesAgo: number };
  readonly between: readonly [AccountName, AccountName];
  /** The recipient never accepts, so the messages stay a request. */
  readonly isRequest?: boolean;
  /** The recipient's server refuses the messages, so they show as not sent. */
  readonly isRefused?: boolean;
  readonly messages: readonly DemoMessage[];
}

/** Oldest first, because the chat list is ordered by arrival. */
export const DEMO_EXCHANGES: readonly DemoExchange[] = [
  {
    start: { daysAgo: 9, hour: 17, minute: 12 },
    between: ['alex', 'jun'],
    messages: [
      { from: 'jun', text: 'Messages only arrive when I open the app. Is that the server?' },
      { from: 'alex', text: 'More likely the battery saver. Set ntfy to unrestricted.' },
      { from: 'jun', text: 'Thanks, that fixed it' },
    ],
  },
  {
    start: { daysAgo: 8, hour: 3, minute: 47 },
    between: ['alex', 'coinTips'],
    isRequest: true,
    messages: [{ from: 'coinTips', text: 'Double your savings in a week. Ask me how.' }],
  },
  {
    start: { daysAgo: 6, hour: 19, minute: 31 },
    between: ['alex', 'mara'],
    messages: [
      { from: 'mara', text: 'Found your gloves. They were in my boot all along 🧤' },
      { from: 'alex', text: 'I bought new ones yesterday. Of course I did.' },
      { from: 'mara', text: 'Now you have spares for the ridge' },
      {
        from: 'mara',
        text: 'Route and hut times: https://example.org/routes/north-ridge',
        isPinned: true,
      },
      { from: 'alex', text: '14 km and 900 m up. You said it was a stroll.' },
      { from: 'mara', text: 'A vertical stroll' },
    ],
  },
  {
    start: { daysAgo: 4, hour: 11, minute: 5 },
    between: ['alex', 'grandad'],
    messages: [
      { from: 'grandad', text: 'Dear Alex, I believe this is working. Love, Grandad' },
      { from: 'alex', text: 'It is! Welcome aboard.' },
      { from: 'grandad', text: 'The tomatoes are in. Come on Sunday and bring a bag.' },
    ],
  },
  {
    start: { daysAgo: 3, hour: 16, minute: 40 },
    between: ['alex', 'grandad'],
    isRefused: true,
    messages: [{ from: 'alex', text: 'I’ll be there by noon' }],
  },
  {
    start: { daysAgo: 2, hour: 8, minute: 15 },
    between: ['noor', 'prizeDesk'],
    isRequest: true,
    messages: [{ from: 'prizeDesk', text: 'Your parcel is waiting. Confirm your card details.' }],
  },
  {
    start: { daysAgo: 2, hour: 8, minute: 16 },
    between: ['alex', 'prizeDesk'],
    isRequest: true,
    messages: [
      {
        from: 'prizeDesk',
        text: 'You have been selected for an exclusive reward. Reply now to claim it before midnight.',
      },
    ],
  },
  {
    start: { daysAgo: 2, hour: 20, minute: 2 },
    between: ['alex', 'teo'],
    messages: [
      { from: 'teo', text: 'Rehearsal room is booked for Tuesday and Thursday' },
      { from: 'alex', text: 'Both? Ambitious.' },
      { from: 'teo', text: 'You heard us last time. Which one can you do?' },
    ],
  },
  {
    start: { daysAgo: 1, hour: 18, minute: 20 },
    between: ['alex', 'noor'],
    messages: [
      { from: 'noor', text: 'Moving the server to the new disk tonight. Ten minutes, I hope.' },
      { from: 'alex', text: 'The backup from this morning is good, I checked.' },
    ],
  },
  {
    start: { daysAgo: 1, hour: 21, minute: 48 },
    between: ['alex', 'noor'],
    messages: [{ from: 'noor', text: 'The server move went fine, nothing lost', isUnread: true }],
  },
  {
    start: { minutesAgo: 75 },
    between: ['alexAtWork', 'sam'],
    messages: [
      { from: 'alexAtWork', text: 'The draft is in the shared folder' },
      { from: 'sam', text: 'Read it. Page 4 needs the new figures.', isUnread: true },
      { from: 'sam', text: 'Otherwise good to go', isUnread: true },
      { from: 'sam', text: 'Can you do 2 o’clock?', isUnread: true },
    ],
  },
  {
    start: { minutesAgo: 39 },
    between: ['alex', 'priya'],
    isRequest: true,
    messages: [
      { from: 'priya', text: 'Hi, it’s Priya from the allotment. Noor gave me your code.' },
    ],
  },
  {
    start: { minutesAgo: 31 },
    between: ['alex', 'idris'],
    messages: [
      { from: 'idris', text: 'I can feed the cat on Saturday. How do I get in?' },
      { from: 'alex', text: 'Side gate 4172, key under the blue pot' },
      { from: 'alex', text: 'Sent you the door code' },
    ],
  },
  {
    start: { minutesAgo: 21 },
    between: ['alex', 'mara'],
    messages: [
      { from: 'mara', text: 'Are we still on for the ridge this weekend?' },
      { from: 'mara', text: 'North lot, 7:30, by the big map', isPinned: true },
      { from: 'alex', text: 'Yes. Forecast says clear until three.' },
      {
        from: 'alex',
        text: 'Could we make it 8? The first bus is slow.',
        replyTo: 'North lot, 7:30, by the big map',
      },
    ],
  },
  {
    start: { minutesAgo: 4 },
    between: ['alex', 'mara'],
    messages: [
      { from: 'mara', text: '8 is fine', isUnread: true },
      { from: 'mara', text: 'Saturday works. Same trailhead?', isUnread: true },
    ],
  },
];
