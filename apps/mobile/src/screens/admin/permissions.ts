// Which actions to offer. The server enforces the same rules.
import type { ServerUser } from '@waxwing/client';

/** The moderator or admin who is using the tools. */
export interface Viewer {
  readonly address: string;
  readonly isAdmin: boolean;
}

/** Self-suspension is not offered, because only someone else could undo it. */
export function canChangeSuspension(viewer: Viewer, user: ServerUser): boolean {
  return user.address !== viewer.address && (viewer.isAdmin || user.role === 'member');
}

/** Why an action on `user` is missing or may be refused, or null if all are available. */
export function getUserLimit(viewer: Viewer, user: ServerUser): 'self' | 'roles' | 'staff' | null {
  if (viewer.isAdmin) return user.address === viewer.address ? 'self' : null;
  return user.role === 'member' ? 'roles' : 'staff';
}
