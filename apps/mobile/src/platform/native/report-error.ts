/** Writes to the device's log. The app has no crash service, so nothing leaves the phone. */
export function reportError(error: unknown): void {
  console.error(error);
}
