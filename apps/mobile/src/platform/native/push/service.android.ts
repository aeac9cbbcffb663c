import { fromBase64, fromBase64url, toBase64, toBase64url } from '@exodus/bytes/base64.js';
import { AppRegistry } from 'react-native';
import type { PushService } from '../../interfaces';
import NativeUnifiedPush from '../specs/NativeUnifiedPush';
import { createWakeDispatcher } from './wake-dispatcher';

/** WakeWorker.kt starts this task, with a `Wake` as its data. */
const WAKE_TASK_NAME = 'WaxwingWake';

/** Web Push through a UnifiedPush distributor, or through the embedded one for FCM. */
export function createPushService(): PushService {
  const { onWake, dispatchWake } = createWakeDispatcher();
  AppRegistry.registerHeadlessTask(WAKE_TASK_NAME, () => dispatchWake);

  return {
    async register({ instance, distributorId, vapidPublicKey }) {
      const vapid = toBase64url(fromBase64(vapidPublicKey));
      const endpoint = await NativeUnifiedPush.register(instance, distributorId, vapid);
      return {
        endpoint: endpoint.url,
        p256dh: toBase64(fromBase64url(endpoint.publicKey)),
        auth: toBase64(fromBase64url(endpoint.authSecret)),
      };
    },

    unregister: (instance) => NativeUnifiedPush.unregister(instance),
    onWake,

    async status() {
      const distributors = await NativeUnifiedPush.listDistributors();
      return {
        distributors: distributors.map(({ packageName, label, isEmbeddedFcm }) => ({
          id: packageName,
          name: label,
          method: isEmbeddedFcm ? 'fcm' : 'unifiedpush',
        })),
        usesBackgroundRefresh: false,
      };
    },
  };
}
