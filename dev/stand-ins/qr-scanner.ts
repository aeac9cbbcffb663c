import { useEffect } from 'react';

import type {
  PermissionState,
  QrCameraProps,
  QrScanner,
} from '../../apps/mobile/src/platform/interfaces';
import { Emitter } from './emitter';
import { answerPrompt, type DeviceSettings } from './settings';

export interface FakeQrScanner extends QrScanner {
  /** Shows a code to the active camera, or to the next camera that becomes active. */
  scanText(text: string): void;
}

export function createFakeQrScanner(settings: DeviceSettings): FakeQrScanner {
  const scans = new Emitter<string>();

  function Camera({ isActive, onScan, onError }: QrCameraProps): null {
    useEffect(() => {
      if (!settings.hasCamera) onError();
    }, [onError]);
    useEffect(() => (isActive ? scans.subscribe(onScan) : undefined), [isActive, onScan]);
    return null;
  }

  return {
    Camera,
    requestPermission: (): Promise<PermissionState> => answerPrompt(settings, 'cameraPermission'),
    scanText: (text) => scans.emitOrQueueEvent(text),
  };
}
