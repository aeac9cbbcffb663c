import { z } from 'zod';

import { Problem } from '../problems';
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
      if (reportedAddress === caller) {
        throw new Problem('invalid_request');
      }
      server.getActiveAccount(reportedAddress);
      const openReport = server.state.reports.find(
        (report) =>
          report.status === 'open' &&
          report.reporterAddress === caller &&
          report.reportedAddress === reportedAddress,
      );
      if (openReport) {
        Object.assign(openReport, { reason, note: note ?? openReport.note });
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
