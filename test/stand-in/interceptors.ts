import type { HttpRequest, HttpResponse } from '@waxwing/client';

import { createProblemResponse, type ProblemCode, type ProblemFields } from './problems';

/** Stands between a phone and the servers. `forward` sends a request on, any number of times. */
export type Interceptor = (
  request: HttpRequest,
  forward: (request: HttpRequest) => Promise<HttpResponse>,
) => Promise<HttpResponse>;

export const dropRequest: Interceptor = () => Promise.reject(new Error('The request was dropped.'));

export const dropResponse: Interceptor = async (request, forward) => {
  await forward(request);
  throw new Error('The response was dropped.');
};

/** The server gets the request twice, and the phone gets the first response. */
export const duplicateRequest: Interceptor = async (request, forward) => {
  const response = await forward(request);
  await forward(request);
  return response;
};

/** Answers with an error, and the server sees nothing. */
export function refuseWith(code: ProblemCode, fields?: ProblemFields): Interceptor {
  return async () => createProblemResponse(code, fields);
}

/** Answers with `response`, by default an empty 200, and the server sees nothing. */
export function respondWith(response: Partial<HttpResponse>): Interceptor {
  return async () => ({ status: 200, retryAfter: null, body: '', ...response });
}

/** Replaces the JSON body of the server's response with the result of `transform`. */
export function replaceResponseBody<Body = Record<string, unknown>>(
  transform: (body: Body) => unknown,
): Interceptor {
  return async (request, forward) => {
    const response = await forward(request);
    return { ...response, body: JSON.stringify(transform(JSON.parse(response.body))) };
  };
}

/** Holds requests before the server sees them, or their responses, until `release` is called. */
export function createHold(stage: 'request' | 'response') {
  let release!: () => void;
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  const interceptor: Interceptor = async (request, forward) => {
    if (stage === 'request') {
      await released;
    }
    const response = await forward(request);
    await released;
    return response;
  };
  return { interceptor, release };
}
