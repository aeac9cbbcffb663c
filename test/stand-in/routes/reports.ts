import { z } from 'zod';

import { addressSchema, parseBody, type Route } from '../route';

const MAX_NOTE_LENGTH = 500;

const reportSchema = z.object({
  reportedAddress: addressSchema,
  reason: z.enum(['spam', 'harassment', 'other']),
  note: z
    .string()
    .refine((note) => [...note].length <= MAX_NOTE_LENGTH)
    .nullish(),
});

export const reportRoutes: Route[] = [
  {
    method: 'POST',
    path: '/reports',
    access: 'federated',
    handle({ server, caller, body }) {
      const { reportedAddress, reason, note = null } = parseBody(reportSchema, body);
      server.getActiveAccount(reportedAddress);
      const isRepeat = server.state.reports.some(
        (report) =>
          report.status === 'open' &&
          report.reporterAddress === caller &&
          report.reportedAddress === reportedAddress,
      );
      if (isRepeat) {
        return;
      }
      server.state.reports.push({
        reporterAddress: caller,
        reportedAddress,
        reason,
        note,
        status: 'open',
      });
      for (const { address, role } of Object.values(server.state.accounts)) {
        if (role !== 'member' && address !== reportedAddress) {
          server.sockets.sendEvent(address, { type: 'account-changed' });
          server.push.sendPush(address);
        }
      }
    },
  },
];
