import type { Route } from '../navigation/routes';

const ROUTES_BY_SUBJECT = {
  requests: { name: 'Requests' },
  reports: { name: 'Reports' },
  test: { name: 'Settings' },
} as const;

/** A chat's contact id, all of an account's requests or reports together, or a test. */
export type NotificationSubject = number | keyof typeof ROUTES_BY_SUBJECT;

export interface NotificationTarget {
  /** The account's local id. */
  readonly accountId: string;
  readonly subject: NotificationSubject;
}

const ID_PATTERN = /^([^:]+):(\d+|requests|reports|test)$/;

/** The system stores the id, so it holds no address and no name. */
export function formatNotificationId({ accountId, subject }: NotificationTarget): string {
  return `${accountId}:${subject}`;
}

/** Returns null for another id, such as that of a summary that the system made. */
export function parseNotificationId(id: string): NotificationTarget | null {
  const [, accountId, subject] = ID_PATTERN.exec(id) ?? [];
  if (accountId === undefined) return null;
  const isNamed = subject === 'requests' || subject === 'reports' || subject === 'test';
  return { accountId, subject: isNamed ? subject : Number(subject) };
}

export function getSubjectRoute(subject: NotificationSubject): Route {
  if (typeof subject === 'string') return ROUTES_BY_SUBJECT[subject];
  return { name: 'Conversation', params: { contactId: subject } };
}
