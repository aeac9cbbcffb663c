import { Appearance as NativeAppearance } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Platform } from '../platform/interfaces';
import type { Appearance } from '../theme';

const STORAGE_KEY = 'appearance';

export const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

/** The user's choice of light or dark colours. */
export class AppearanceStore {
  /** Null until storage has been read, so that no screen is drawn in the wrong colours first. */
  readonly state: StoreApi<Appearance | null> = createStore<Appearance | null>(() => null);

  constructor(private readonly platform: Platform) {
    this.state.subscribe(() => this.applyToSystemViews());
    // iOS applies it only to existing windows, and a launch in the background has none.
    platform.lifecycle.onChange((isInForeground) => {
      if (isInForeground) this.applyToSystemViews();
    });
    void this.loadAppearance();
  }

  async saveAppearance(appearance: Appearance): Promise<void> {
    await this.platform.settingsStorage.setItem(STORAGE_KEY, appearance);
    this.state.setState(appearance);
  }

  /** For text menus, scroll indicators and the share sheet. */
  private applyToSystemViews(): void {
    const appearance = this.state.getState() ?? 'system';
    NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }

  private async loadAppearance(): Promise<void> {
    // Unreadable storage has an error screen of its own, which needs some appearance to be drawn.
    const stored = await this.platform.settingsStorage.getItem(STORAGE_KEY).catch(() => null);
    this.state.setState(APPEARANCES.find((appearance) => appearance === stored) ?? 'system');
  }
}
