import type {
  PermissionState,
  PushDistributor,
  PushEndpoint,
} from '../../apps/mobile/src/platform/interfaces';

/** What differs between phones. The stand-ins read it on every call, so it may change at any time. */
export interface DeviceSettings {
  distributors: readonly PushDistributor[];
  usesBackgroundRefresh: boolean;
  /** The result of a push registration, or null for a distributor that refuses. */
  pushEndpoint: PushEndpoint | null;
  notificationPermission: PermissionState;
  cameraPermission: PermissionState;
  /** The user's answer to a prompt for a permission that is undetermined. */
  promptAnswer: 'granted' | 'denied';
  hasCamera: boolean;
  isKeychainLocked: boolean;
}

const NTFY: PushDistributor = { id: 'io.heckel.ntfy', name: 'ntfy', method: 'unifiedpush' };
const SUNUP: PushDistributor = {
  id: 'org.unifiedpush.distributor.sunup',
  name: 'Sunup',
  method: 'unifiedpush',
};
const FCM: PushDistributor = { id: 'org.waxwing.messenger', name: 'Waxwing', method: 'fcm' };

export const PUSH_PRESETS = {
  noDistributor: { distributors: [], usesBackgroundRefresh: false },
  oneDistributor: { distributors: [NTFY], usesBackgroundRefresh: false },
  onlyFcm: { distributors: [FCM], usesBackgroundRefresh: false },
  severalDistributors: { distributors: [FCM, NTFY, SUNUP], usesBackgroundRefresh: false },
  backgroundRefresh: { distributors: [], usesBackgroundRefresh: true },
} as const satisfies Record<string, Partial<DeviceSettings>>;

export const DEFAULT_SETTINGS: Readonly<DeviceSettings> = {
  ...PUSH_PRESETS.noDistributor,
  // A reserved host name that never resolves, with the keys of the example in RFC 8291.
  pushEndpoint: {
    endpoint: 'https://push.invalid/wake',
    p256dh:
      'BCVxsr7N/eNgVRqvHtD0zTZsEc6+VV+JvLexhqUzORcxaOzi6+AYWXvTBHm4bjyPjs7Vd8pZGH6SRpkNtoIAiw4=',
    auth: 'BTBZMqHH6r4Tts7J/aSIgg==',
  },
  notificationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  promptAnswer: 'granted',
  hasCamera: true,
  isKeychainLocked: false,
};

/** Answers a permission prompt. As on a phone, only an undetermined permission can change. */
export async function answerPrompt(
  settings: DeviceSettings,
  permission: 'notificationPermission' | 'cameraPermission',
): Promise<PermissionState> {
  if (settings[permission] === 'undetermined') settings[permission] = settings.promptAnswer;
  return settings[permission];
}
