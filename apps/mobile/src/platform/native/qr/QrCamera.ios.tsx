import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrCameraProps } from '../../interfaces';

/** A constant, because `useObjectOutput` creates a new output for each new array. */
const SCANNED_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with the system's decoder, which only iOS has. */
export function QrCamera({ isActive, onScan, onError }: QrCameraProps): ReactElement {
  const output = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(text);
    },
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  );
}
