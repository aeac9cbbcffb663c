import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import type { QrCameraProps } from '../../interfaces';
import { decodeQrFrame, type Frame } from './decode-qr-frame';

/** Decoding this many pixels blocks JavaScript for about 60 ms in an interpreter. */
const FRAME_PIXEL_COUNT = 360 * 800;
/** Leaves the JavaScript thread free for touches between two frames. */
const SCAN_INTERVAL_MS = 200;
/** One snapshot can fail while the preview starts or stops. */
const MAX_CONSECUTIVE_FAILURES = 10;

async function captureFrame(camera: CameraRef): Promise<Frame> {
  const snapshot = await camera.takeSnapshot();
  const scale = Math.sqrt(FRAME_PIXEL_COUNT / (snapshot.width * snapshot.height));
  const resized = await snapshot.resizeAsync(snapshot.width * scale, snapshot.height * scale);
  const { width, height, buffer } = await resized.toRawPixelDataAsync();
  // Garbage collection alone would free these bitmaps more slowly than they are created.
  snapshot.dispose();
  resized.dispose();
  return { width, height, data: new Uint8Array(buffer) };
}

/** Decodes snapshots of the preview, because Android's own scanner is the proprietary ML Kit. */
export function QrCamera({ isActive, onScan, onError }: QrCameraProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const emitScan = useEffectEvent(onScan);
  const emitError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive || !isPreviewing) return;
    let isCancelled = false;
    let failureCount = 0;
    let timer = setTimeout(scanFrame, SCAN_INTERVAL_MS);

    async function scanFrame(): Promise<void> {
      const frame = cameraRef.current && (await captureFrame(cameraRef.current).catch(() => null));
      if (isCancelled) return;

      failureCount = frame ? 0 : failureCount + 1;
      if (failureCount === MAX_CONSECUTIVE_FAILURES) return emitError();

      const text = frame && decodeQrFrame(frame);
      timer = setTimeout(scanFrame, SCAN_INTERVAL_MS);
      if (text) emitScan(text);
    }

    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isActive, isPreviewing]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      // A TextureView, which can be clipped by its parent and copied without blocking.
      implementationMode="compatible"
      isActive={isActive}
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
      onError={onError}
    />
  );
}
