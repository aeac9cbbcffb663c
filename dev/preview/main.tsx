import './phone';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../../apps/mobile/src/App';
import { createServices } from '../../apps/mobile/src/services';
import { loadDemo } from './demo';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewPlatform } from './platform';
import {
  ignoreBackListeners,
  ignoreColorSchemeOverrides,
  simulateFontScale,
  simulateInsets,
} from './simulate-device';

/** A wider window shows the phone's frame and the control panel. */
const MAX_PHONE_WIDTH = 700;

const parameters = new URLSearchParams(location.search);
const demo = parameters.get('demo')?.toLowerCase();
const profile = parameters.get('profile') ?? demo ?? 'default';

async function startPhone(): Promise<ReactElement> {
  const platform = await createPreviewPlatform(profile);
  if (platform === null) {
    return (
      <p role="alert" className="notice">
        The phone “{profile}” is open in another tab. Close that tab and reload, or add{' '}
        <code>?profile=NAME</code> to the address for a second phone.
      </p>
    );
  }
  if (demo && !(await loadDemo(platform, demo))) {
    return (
      <p role="alert" className="notice">
        There is no demo account “{demo}”. <code>npm run dev</code> lists them.
      </p>
    );
  }

  ignoreBackListeners();
  ignoreColorSchemeOverrides();
  const setFontScale = simulateFontScale(Number(parameters.get('fontScale') ?? 1));
  window.display = { setFontScale };
  if (parameters.has('insets')) simulateInsets();
  for (const link of parameters.getAll('link')) platform.links.openAppLink(link);
  for (const id of parameters.getAll('notification')) platform.notifications.tapNotification(id);

  const services = createServices(platform);
  window.phone = platform;
  return <App services={services} />;
}

const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';
createRoot(container).render(
  window.innerWidth > MAX_PHONE_WIDTH ? <PhoneFrame profile={profile} /> : await startPhone(),
);
