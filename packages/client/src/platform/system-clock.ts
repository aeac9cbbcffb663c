import type { Clock } from './interfaces';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
