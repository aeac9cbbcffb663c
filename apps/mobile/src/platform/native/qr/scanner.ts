import { VisionCamera } from 'react-native-vision-camera';
import type { PermissionState, QrScanner } from '../../interfaces';
import { QrCamera } from './QrCamera';

async function requestPermission(): Promise<PermissionState> {
  // On Android the library starts the system's permission activity even if access is granted.
  if (VisionCamera.cameraPermissionStatus === 'authorized') return 'granted';
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

export const qrScanner: QrScanner = { requestPermission, Camera: QrCamera };
