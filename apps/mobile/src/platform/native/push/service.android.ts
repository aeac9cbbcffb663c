import { base64, base64urlnopad } from '@scure/base';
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
      const vapid = base64urlnopad.encode(base64.decode(vapidPublicKey));
      const endpoint = await NativeUnifiedPush.register(instance, distributorId, vapid);
      return {
        endpoint: endpoint.url,
        p256dh: base64.encode(base64urlnopad.decode(endpoint.publicKey)),
        auth: base64.encode(base64urlnopad.decode(endpoint.authSecret)),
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
