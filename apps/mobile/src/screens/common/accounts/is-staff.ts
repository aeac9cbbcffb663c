import type { AccountProfile } from '@waxwing/client';

/** Whether the account may open the admin tools. */
export function isStaff({ status, role }: AccountProfile): boolean {
  return status === 'active' && role !== 'member';
}
