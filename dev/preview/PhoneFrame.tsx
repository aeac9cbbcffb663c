import { useEffect, useReducer, useRef, useState, type ReactElement } from 'react';

import { ControlPanel } from './ControlPanel';
import type { PreviewPlatform } from './platform';

const REFRESH_INTERVAL_MS = 300;

/** Runs the app in an iframe, so that its window and its modals have the size of a phone. */
export function PhoneFrame({ profile }: { readonly profile: string }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPlatform>();
  const [, refreshPanel] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(() => {
      setPhone(frame.current?.contentWindow?.phone);
      refreshPanel();
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const parameters = new URLSearchParams(location.search);
  parameters.set('insets', '1');
  return (
    <main className="frame-layout">
      <iframe ref={frame} title="Phone" src={`?${parameters}`} allow="clipboard-write" />
      <aside className="panel">
        <h1>Phone “{profile}”</h1>
        <p>
          Add <code>?profile=NAME</code> to the address for another phone.
        </p>
        {phone && <ControlPanel phone={phone} onChange={refreshPanel} />}
      </aside>
    </main>
  );
}
