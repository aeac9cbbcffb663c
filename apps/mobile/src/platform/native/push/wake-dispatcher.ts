import type { PushService, Wake } from '../../interfaces';
import { reportError } from '../report-error';

interface WakeDispatcher extends Pick<PushService, 'onWake'> {
  /** Resolves once every listener has settled. Never rejects, so the system's task always ends. */
  dispatchWake(wake: Wake): Promise<void>;
}

export function createWakeDispatcher(): WakeDispatcher {
  const listeners = new Set<(wake: Wake) => Promise<void>>();
  return {
    onWake(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async dispatchWake(wake) {
      await Promise.all([...listeners].map((listener) => listener(wake).catch(reportError)));
    },
  };
}
