import { useState, type ReactElement } from 'react';

import { PUSH_PRESETS } from '../stand-ins';
import type { PreviewPlatform, PreviewSettings } from './platform';

const PERMISSION_STATES = ['undetermined', 'granted', 'denied'] as const;
const PERMISSION_LABELS = { notificationPermission: 'Notifications', cameraPermission: 'Camera' };
const SWITCH_LABELS = { isInAirplaneMode: 'Airplane mode', isKeychainLocked: 'Keychain locked' };

type PresetName = keyof typeof PUSH_PRESETS;

const PRESET_LABELS: Record<PresetName, string> = {
  noDistributor: 'No distributor',
  oneDistributor: 'One distributor',
  onlyFcm: 'Only FCM',
  severalDistributors: 'Several distributors',
  backgroundRefresh: 'iOS background refresh',
};

function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

function findPreset({ distributors, usesBackgroundRefresh }: PreviewSettings): string | undefined {
  const current = JSON.stringify({ distributors, usesBackgroundRefresh });
  return listKeys(PUSH_PRESETS).find((name) => JSON.stringify(PUSH_PRESETS[name]) === current);
}

interface ControlPanelProps {
  readonly phone: PreviewPlatform;
  readonly onChange: () => void;
}

/** Simulates the phone's system: radios, permissions, push, links and notifications. */
export function ControlPanel({ phone, onChange }: ControlPanelProps): ReactElement {
  const [link, setLink] = useState('');
  const { settings, lifecycle, notifications } = phone;
  return (
    <div onChange={onChange}>
      <h2>System</h2>
      {listKeys(SWITCH_LABELS).map((name) => (
        <label key={name}>
          {SWITCH_LABELS[name]}
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={(event) => phone.changeSettings({ [name]: event.target.checked })}
          />
        </label>
      ))}
      <label>
        App in the background
        <input
          type="checkbox"
          checked={!lifecycle.isInForeground()}
          onChange={(event) => lifecycle.setForeground(!event.target.checked)}
        />
      </label>
      {listKeys(PERMISSION_LABELS).map((name) => (
        <label key={name}>
          {PERMISSION_LABELS[name]}
          <select
            value={settings[name]}
            onChange={(event) => phone.changeSettings({ [name]: event.target.value })}
          >
            {PERMISSION_STATES.map((state) => (
              <option key={state}>{state}</option>
            ))}
          </select>
        </label>
      ))}

      <h2>Push</h2>
      <label>
        Installed
        <select
          value={findPreset(settings)}
          onChange={(event) => {
            phone.changeSettings(PUSH_PRESETS[event.target.value as PresetName]);
            void phone.push.fireWake({ reason: 'endpoint-changed', instance: null });
          }}
        >
          {listKeys(PRESET_LABELS).map((name) => (
            <option key={name} value={name}>
              {PRESET_LABELS[name]}
            </option>
          ))}
        </select>
      </label>
      <button onClick={() => void phone.push.fireWake()}>Wake the app</button>
      {notifications.listNotifications().map(({ id, title, body }) => (
        <button
          key={id}
          className="notification"
          onClick={() => {
            lifecycle.setForeground(true);
            notifications.tapNotification(id);
          }}
        >
          <strong>{title}</strong> {body}
        </button>
      ))}

      <h2>Links and codes</h2>
      <input
        aria-label="Link"
        placeholder="waxwing://…"
        value={link}
        onChange={(event) => setLink(event.target.value)}
      />
      <button onClick={() => phone.links.openAppLink(link)}>Open as a link</button>
      <button onClick={() => phone.qrScanner.scanText(link)}>Scan as a code</button>

      <h2>Copied</h2>
      <code>{phone.clipboard.text ?? 'Nothing yet'}</code>
      <h2>Shared</h2>
      <code>{phone.sharing.sharedTexts.at(-1) ?? 'Nothing yet'}</code>
    </div>
  );
}
