import { buildServerUrl, isLoopbackHost } from '@waxwing/protocol';
import { SECOND_MS } from '../durations';
import { ClientError } from '../errors';
import type { ClientPlatform, HttpRequest, HttpResponse } from '../platform/interfaces';
import { problemSchema, type Problem, type Schema } from './schemas';

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Sends a request for `target`, a path with its query, to `host`. */
export async function sendHttpRequest(
  platform: ClientPlatform,
  host: string,
  target: string,
  request: Omit<HttpRequest, 'url'>,
): Promise<HttpResponse> {
  if (isLoopbackHost(host) && !platform.allowsLoopbackHosts) {
    throw new ClientError('invalid_host', { host });
  }
  try {
    const url = buildServerUrl(host, 'http') + target;
    return await platform.http.sendRequest({ ...request, url });
  } catch (error) {
    throw new ClientError(error instanceof ClientError ? error.code : 'unreachable', { host });
  }
}

export function readProblem(response: HttpResponse): Problem | undefined {
  return response.status < 400 ? undefined : problemSchema.safeParse(parseJson(response.body)).data;
}

/** Returns the validated body of a successful response. Throws a `ClientError` for any other. */
export function readResponse<Body>(
  host: string,
  response: HttpResponse,
  schema: Schema<Body>,
): Body {
  const { status } = response;
  if (status >= 200 && status < 300) {
    const result = schema.safeParse(parseJson(response.body));
    if (result.success) return result.data;
  }
  const problem = readProblem(response);
  const retryAfterSeconds = Number(response.retryAfter);
  throw new ClientError(problem?.code ?? 'invalid_response', {
    host,
    status,
    refusedBy: problem?.refusedBy ?? undefined,
    invalidEntry: problem?.invalidEntry ?? undefined,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * SECOND_MS : undefined,
  });
}
