import type { PushService } from '../../interfaces';

/** Metro resolves this module to service.android.ts or service.ios.ts. */
export function createPushService(): PushService;
