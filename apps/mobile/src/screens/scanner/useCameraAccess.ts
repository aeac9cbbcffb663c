import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsInForeground } from '../../store/useIsInForeground';
import { useServices } from '../../store/useServices';

type CameraState = 'asking' | 'ready' | 'denied' | 'unavailable';

interface CameraAccess {
  readonly state: CameraState;
  /** False while another screen or another app is in front. */
  readonly isActive: boolean;
  readonly reportFailure: () => void;
  readonly retry: () => void;
  readonly openSettings: () => void;
}

/** Asks for the camera on mounting, and again after a visit to the system's settings. */
export function useCameraAccess(): CameraAccess {
  const { qrScanner, links, reportError } = useServices().platform;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => qrScanner.requestPermission(),
  });

  // Android's own prompt also leaves the foreground, so asking on every return would repeat it.
  const isVisitingSettings = useRef(false);
  useEffect(() => {
    if (!isInForeground || !isVisitingSettings.current) return;
    isVisitingSettings.current = false;
    void refetch();
  }, [isInForeground, refetch]);

  const getState = (): CameraState => {
    if (hasFailed || isError) return 'unavailable';
    if (data === undefined) return 'asking';
    return data === 'granted' ? 'ready' : 'denied';
  };
  return {
    state: getState(),
    isActive: isFocused && isInForeground,
    reportFailure,
    retry: () => {
      setHasFailed(false);
      void refetch();
    },
    openSettings: () => {
      isVisitingSettings.current = true;
      links.openSystemSettings().catch(reportError);
    },
  };
}
