import type { ReactElement } from 'react';
import type { QrCameraProps } from '../../interfaces';

/** Metro resolves this module to QrCamera.android.tsx or QrCamera.ios.tsx. */
export function QrCamera(props: QrCameraProps): ReactElement;
