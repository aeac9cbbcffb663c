import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { QrScanner } from '../../interfaces';
import { ObjectOutputCamera } from './ObjectOutputCamera';
import { SnapshotCamera } from './SnapshotCamera';

export const qrScanner: QrScanner = {
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  Camera: Platform.OS === 'ios' ? ObjectOutputCamera : SnapshotCamera,
};
