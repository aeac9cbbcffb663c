import axios, { isAxiosError, type AxiosProgressEvent } from 'axios';
import { ClientError } from '../errors';
import type { HttpTransport } from './interfaces';

/** A full mailbox page of the largest envelopes is about 4.4 MB. */
const MAX_RESPONSE_BYTES = 6 * 1024 * 1024;
const IDLE_TIMEOUT_MS = 20_000;
const TOTAL_TIMEOUT_MS = 180_000;

interface TransportTimeouts {
  /** The longest time in which neither the request nor the response makes progress. */
  readonly idleTimeoutMs?: number;
  readonly totalTimeoutMs?: number;
}

/** React Native reports the cause of a network error only as the text of the response. */
function isCertificateError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  const request = error.request as { responseText?: string } | undefined;
  return /certific/i.test(`${error.message} ${request?.responseText ?? ''}`);
}

/** An HTTP transport that bounds the time and the size of every response. */
export function createAxiosTransport({
  idleTimeoutMs = IDLE_TIMEOUT_MS,
  totalTimeoutMs = TOTAL_TIMEOUT_MS,
}: TransportTimeouts = {}): HttpTransport {
  const http = axios.create({
    maxRedirects: 0,
    responseType: 'text',
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    withCredentials: false,
  });

  return {
    async sendRequest({ method, url, headers, body }) {
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const totalTimer = setTimeout(abortRequest, totalTimeoutMs);
      let idleTimer = setTimeout(abortRequest, idleTimeoutMs);
      let isFinished = false;

      function handleProgress({ loaded }: AxiosProgressEvent): void {
        clearTimeout(idleTimer);
        if (loaded > MAX_RESPONSE_BYTES) abortRequest();
        else if (!isFinished) idleTimer = setTimeout(abortRequest, idleTimeoutMs);
      }

      try {
        const response = await http.request<string>({
          method,
          url,
          headers,
          data: body === '' ? undefined : body,
          signal: controller.signal,
          maxContentLength: MAX_RESPONSE_BYTES,
          onUploadProgress: handleProgress,
          onDownloadProgress: handleProgress,
        });
        const retryAfter = (response.headers['retry-after'] as string | undefined) ?? null;
        return { status: response.status, retryAfter, body: response.data };
      } catch (error) {
        throw isCertificateError(error) ? new ClientError('untrusted_certificate') : error;
      } finally {
        isFinished = true;
        clearTimeout(idleTimer);
        clearTimeout(totalTimer);
      }
    },
  };
}
