import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { createAxiosTransport, createWebSocketTransport, systemClock } from '@waxwing/client';
import { createCryptoAdapter, type NodeCryptoModule } from '@waxwing/protocol';
import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import QuickCrypto from 'react-native-quick-crypto';
import type { Platform } from '../interfaces';
import { databaseFiles } from './database-files';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNetworkState } from './network';
import { createNotifications } from './notifications';
import { createPushService } from './push/service';
import { qrScanner } from './qr/scanner';
import { reportError } from './report-error';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';

/** Builds the phone's adapters. Call it once: it registers the background handlers. */
export function createNativePlatform(): Platform {
  return {
    // quick-crypto declares its own Buffer and KeyObject classes in place of Node's.
    crypto: createCryptoAdapter(QuickCrypto as unknown as NodeCryptoModule),
    secureStorage,
    settingsStorage: createAsyncStorage('settings'),
    databaseFiles,
    http: createAxiosTransport(),
    sockets: createWebSocketTransport(WebSocket),
    clock: systemClock,
    allowsLoopbackHosts: __DEV__,
    reportError,
    push: createPushService(),
    notifications: createNotifications(),
    qrScanner,
    sharing,
    clipboard: { copyText: (text) => NativeClipboard.setString(text) },
    network: createNetworkState(),
    lifecycle,
    links,
    NavigationBar,
  };
}
