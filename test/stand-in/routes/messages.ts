import { createHash } from 'node:crypto';

import { getHost } from '@waxwing/protocol';
import { z } from 'zod';

import { Problem } from '../problems';
import { addressSchema, countBase64Bytes, hasUniqueIds, parseBody, type Route } from '../route';
import type { MailboxQuota, StandInServer } from '../server';
import type { StoredEnvelope } from '../state';

const MAX_CIPHERTEXT_BYTES = 32 * 1024;
const MAILBOX_PAGE_SIZE = 100;

const envelopeSchema = z.object({
  id: z.string().regex(/^[A-Za-z0-9_-]{21}$/),
  kind: z.enum(['message', 'receipt', 'control']),
  ciphertext: z.base64().min(1),
});
const submissionSchema = z.object({
  recipient: addressSchema,
  envelopes: z.array(envelopeSchema).min(1).max(20).refine(hasUniqueIds),
});
const acknowledgementSchema = z.object({ serverMsgIds: z.array(z.string()).max(1000) });

type NewEnvelope = Pick<StoredEnvelope, 'id' | 'sender' | 'kind' | 'ciphertext'>;

function exceedsQuota(envelopes: NewEnvelope[], quota: MailboxQuota, share = 1) {
  const byteCount = envelopes.reduce((sum, each) => sum + countBase64Bytes(each.ciphertext), 0);
  return envelopes.length > quota.envelopeCount * share || byteCount > quota.byteCount * share;
}

/** `mailbox` includes the envelopes that `sender` is about to add. */
function checkQuotas(server: StandInServer, mailbox: NewEnvelope[], sender: string) {
  const { mailboxPerSender, mailboxTotal } = server.limits;
  const isRemote = (address: string) => getHost(address) !== server.host;
  const senderEnvelopes = mailbox.filter((envelope) => envelope.sender === sender);
  const remoteEnvelopes = mailbox.filter((envelope) => isRemote(envelope.sender));
  if (
    exceedsQuota(senderEnvelopes, mailboxPerSender) ||
    exceedsQuota(mailbox, mailboxTotal) ||
    (isRemote(sender) && exceedsQuota(remoteEnvelopes, mailboxTotal, 0.5))
  ) {
    throw new Problem('mailbox_full');
  }
}

function deriveServerMsgId({ sender, id, kind, ciphertext }: NewEnvelope) {
  return createHash('sha256').update([sender, id, kind, ciphertext].join()).digest('hex');
}

export const messageRoutes: Route[] = [
  {
    method: 'POST',
    path: '/messages',
    access: 'federated',
    handle({ server, caller, body }) {
      const submission = parseBody(submissionSchema, body);
      const envelopes = submission.envelopes.map((envelope) => ({ ...envelope, sender: caller }));
      if (envelopes.some(({ ciphertext }) => countBase64Bytes(ciphertext) > MAX_CIPHERTEXT_BYTES)) {
        throw new Problem('payload_too_large');
      }
      const { mailbox } = server.getActiveAccount(submission.recipient);
      const findStored = ({ id }: NewEnvelope) =>
        mailbox.find((stored) => stored.id === id && stored.sender === caller);
      const newEnvelopes = envelopes.filter((envelope) => !findStored(envelope));
      if (newEnvelopes.length > 0) {
        checkQuotas(server, [...mailbox, ...newEnvelopes], caller);
      }
      for (const envelope of newEnvelopes) {
        server.addEnvelope(submission.recipient, envelope, deriveServerMsgId(envelope));
      }
      return { serverMsgIds: envelopes.map(deriveServerMsgId) };
    },
  },
  {
    method: 'GET',
    path: '/messages',
    access: 'account',
    handle({ server, caller }) {
      const mailbox = server.getMailbox(caller);
      return {
        envelopes: mailbox.slice(0, MAILBOX_PAGE_SIZE),
        hasMore: mailbox.length > MAILBOX_PAGE_SIZE,
      };
    },
  },
  {
    method: 'POST',
    path: '/messages/ack',
    access: 'account',
    handle({ server, caller, body }) {
      const serverMsgIds = new Set(parseBody(acknowledgementSchema, body).serverMsgIds);
      const account = server.getAccount(caller);
      account.mailbox = account.mailbox.filter(({ serverMsgId }) => !serverMsgIds.has(serverMsgId));
    },
  },
];
