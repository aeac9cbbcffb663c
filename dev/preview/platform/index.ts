import { systemClock } from '@waxwing/client';

import {
  createStandInPlatform,
  DEFAULT_SETTINGS,
  type DeviceSettings,
  type StandInPlatform,
} from '../../stand-ins';
import { addPasteField } from './camera';
import { nobleCrypto } from './crypto';
import { openDatabaseFiles, type PreviewDatabaseFiles } from './database-files';
import { addDatabaseFaults, addStorageFaults, type StorageState } from './faults';
import { createLocalStorage, createPersistentObject } from './storage';
import { createTransports } from './transports';

export interface PreviewSettings extends DeviceSettings {
  isInAirplaneMode: boolean;
  trustsCertificates: boolean;
  databaseState: StorageState;
  settingsStorageState: StorageState;
}

export interface PreviewPlatform extends StandInPlatform {
  readonly databaseFiles: PreviewDatabaseFiles;
  readonly settings: PreviewSettings;
  /** Applies `changes` at once. They survive a reload. */
  changeSettings(changes: Partial<PreviewSettings>): void;
}

/** One phone, whose data is kept under `profile`. Resolves to null if another tab is that phone. */
export async function createPreviewPlatform(profile: string): Promise<PreviewPlatform | null> {
  const namespace = `waxwing-${encodeURIComponent(profile)}`;
  const files = await openDatabaseFiles(namespace);
  if (files === null) return null;

  const settings = createPersistentObject<PreviewSettings>(`${namespace}/device`, {
    ...DEFAULT_SETTINGS,
    isInAirplaneMode: false,
    trustsCertificates: true,
    databaseState: 'working',
    settingsStorageState: 'working',
  });
  const databaseFiles = addDatabaseFaults(files, () => settings.databaseState);
  const platform: StandInPlatform = createStandInPlatform(
    {
      ...createTransports(
        () => platform.network,
        () => settings.trustsCertificates,
      ),
      crypto: nobleCrypto,
      secureStorage: createLocalStorage(`${namespace}/keychain/`),
      settingsStorage: addStorageFaults(
        createLocalStorage(`${namespace}/settings/`),
        () => settings.settingsStorageState,
      ),
      databaseFiles,
      clock: systemClock,
      allowsLoopbackHosts: true,
      reportError: (error) => console.error(error),
    },
    settings,
  );

  // Not `navigator.onLine`: the servers are local, so they answer on a machine without a network.
  function updateNetwork(): void {
    const isConnected = !settings.isInAirplaneMode;
    if (isConnected !== platform.network.isConnected) platform.network.setConnected(isConnected);
  }
  updateNetwork();
  document.addEventListener('visibilitychange', () =>
    platform.lifecycle.setForeground(!document.hidden),
  );
  // The browser may refuse its clipboard. The stand-in keeps the text either way.
  platform.clipboard.onCopy((text) => navigator.clipboard.writeText(text).catch(() => {}));

  return {
    ...platform,
    databaseFiles,
    qrScanner: addPasteField(platform.qrScanner),
    settings,
    changeSettings(changes) {
      Object.assign(settings, changes);
      updateNetwork();
    },
  };
}
