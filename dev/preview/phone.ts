import type { PreviewPlatform } from './platform';

declare global {
  interface Window {
    /**
     * The stand-ins of the running app, for end-to-end tests and the control panel. It is set just
     * before the app first renders.
     */
    phone: PreviewPlatform;
    /** Changes the display of the running app, for screenshots. */
    display: { setFontScale(fontScale: number): void };
  }
}
