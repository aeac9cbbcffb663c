import type { HttpRequest, HttpResponse } from '@waxwing/client';

import {
  dropRequest,
  dropResponse,
  duplicateRequest,
  type Interceptor,
  refuseWith,
} from '../stand-in';
import { waitForDuration, SECOND } from '../support/fake-clock';
import type { SimulatedPhone } from './simulated-phone';
import type { World } from './world';

const MAX_LATE_ARRIVAL_MS = 40 * SECOND;
const MAX_RESPONSE_DELAY_MS = 15 * SECOND;

function createRequestFaults({ clock, random }: World): Record<string, Interceptor> {
  return {
    dropped_request: dropRequest,
    dropped_response: dropResponse,
    duplicated_request: duplicateRequest,
    unavailable: refuseWith('unavailable'),
    rate_limited: refuseWith('rate_limited'),
    /** The client gets the response to the second copy, which is `nonce_reused`. */
    async duplicate_answered(request, forward) {
      await forward(request);
      return forward(request);
    },
    /** The request fails at the client, and then arrives after later ones. */
    reordered_request(request, forward) {
      const forwardLate = () => void forward(request).catch(() => undefined);
      clock.setTimer(forwardLate, random.drawInteger(MAX_LATE_ARRIVAL_MS));
      return dropRequest(request, forward);
    },
    async slow_response(request, forward) {
      const response = await forward(request);
      await waitForDuration(clock, random.drawInteger(MAX_RESPONSE_DELAY_MS));
      return response;
    },
    async truncated_response(request, forward) {
      const response = await forward(request);
      const length = response.status === 200 ? random.drawInteger(response.body.length) : undefined;
      return { ...response, body: response.body.slice(0, length) };
    },
  };
}

/** Adds latency and faults to a phone's requests, and shows each one to the traffic monitor. */
export function createFaultyInterceptor(world: World, phone: SimulatedPhone): Interceptor {
  const { clock, journal, random, rates, traffic } = world;
  const faults = Object.entries(createRequestFaults(world));

  async function waitForTransit() {
    const latencyMs = world.drawLatency();
    if (latencyMs > 0) await waitForDuration(clock, latencyMs);
  }

  return async (request, forward) => {
    async function deliverRequest(copy: HttpRequest): Promise<HttpResponse> {
      await waitForTransit();
      const response = await forward(copy);
      traffic.recordResponse(phone, copy, response);
      await waitForTransit();
      return response;
    }

    traffic.checkRequest(phone, request);
    traffic.pendingRequestCount += 1;
    try {
      if (!random.drawBoolean(rates.requestFault)) return await deliverRequest(request);
      const [name, interceptor] = random.pickItem(faults)!;
      journal.recordEvent(`fault.${name}`, `${phone.name} ${request.method} ${request.url}`);
      return await interceptor(request, deliverRequest);
    } finally {
      traffic.pendingRequestCount -= 1;
    }
  };
}
