import { z } from 'zod';

import { Problem } from '../problems';
import { createBase64Schema, parseBody, type Route } from '../route';

const subscriptionSchema = z.object({
  endpoint: z.string().regex(/^https?:\/\/./),
  p256dh: createBase64Schema(65),
  auth: createBase64Schema(16),
});

export const pushRoutes: Route[] = [
  {
    method: 'PUT',
    path: '/push-subscription',
    access: 'account',
    handle({ server, caller, body }) {
      server.getAccount(caller).pushSubscription = parseBody(subscriptionSchema, body);
    },
  },
  {
    method: 'DELETE',
    path: '/push-subscription',
    access: 'any-account',
    handle({ server, caller }) {
      server.getAccount(caller).pushSubscription = null;
    },
  },
  {
    method: 'POST',
    path: '/push-subscription/test',
    access: 'account',
    handle({ server, caller }) {
      if (!server.getAccount(caller).pushSubscription) {
        throw new Problem('not_found');
      }
      server.push.sendPush(caller);
      return { result: 'accepted', statusCode: 201 };
    },
  },
];
