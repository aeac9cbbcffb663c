import type { Route } from '../navigation/routes';

/** A chat's contact id, all of an account's requests together, or a test. */
export type NotificationSubject = number | 'requests' | 'test';

export interface NotificationTarget {
  /** The account's local id. */
  readonly accountId: string;
  readonly subject: NotificationSubject;
}

const ID_PATTERN = /^([^:]+):(\d+|requests|test)$/;

/** The system stores the id, so it holds no address and no name. */
export function formatNotificationId({ accountId, subject }: NotificationTarget): string {
  return `${accountId}:${subject}`;
}

/** Returns null for another id, such as that of a summary that the system made. */
export function parseNotificationId(id: string): NotificationTarget | null {
  const [, accountId, subject] = ID_PATTERN.exec(id) ?? [];
  if (accountId === undefined) return null;
  const isNamed = subject === 'requests' || subject === 'test';
  return { accountId, subject: isNamed ? subject : Number(subject) };
}

export function getSubjectRoute(subject: NotificationSubject): Route {
  if (subject === 'requests') return { name: 'Requests' };
  if (subject === 'test') return { name: 'Settings' };
  return { name: 'Conversation', params: { contactId: subject } };
}
