import type { Client } from '@waxwing/client';

const WEEK_SECONDS = 7 * 24 * 60 * 60;

/** Creates an invite in each state, and returns the codes that demo accounts register with. */
export async function createDemoInvites({
  admin: { invites },
}: Client): Promise<{ multiUse: string; singleUse: string }> {
  const revoked = await invites.createInvite({ kind: 'server', maxUses: 5 });
  await invites.revokeInvite(revoked.id);
  const singleUse = await invites.createInvite({ kind: 'server', maxUses: 1 });
  await invites.createInvite({ kind: 'contact', maxUses: 1 });
  const multiUse = await invites.createInvite({
    kind: 'server',
    maxUses: 10,
    expiresInSeconds: WEEK_SECONDS,
  });
  return { multiUse: multiUse.code, singleUse: singleUse.code };
}
