import type { ReactElement } from 'react';

import type { QrCameraProps } from '../../../apps/mobile/src/platform/interfaces';
import type { StandInPlatform } from '../../stand-ins';

type Scanner = StandInPlatform['qrScanner'];

/** Draws a field in the camera's area. Text that is pasted or entered there counts as a scan. */
export function addPasteField(scanner: Scanner): Scanner {
  function Camera(props: QrCameraProps): ReactElement {
    return (
      <div className="camera">
        <scanner.Camera {...props} />
        <input
          aria-label="Code to scan"
          placeholder="Paste a waxwing:// link"
          onPaste={(event) => scanner.scanText(event.clipboardData.getData('text'))}
          onKeyDown={(event) =>
            event.key === 'Enter' && scanner.scanText(event.currentTarget.value)
          }
        />
      </div>
    );
  }
  return { ...scanner, Camera };
}
