/** Prints an effect that a browser cannot show. Browser tests read these lines. */
export function logDeviceEvent(name: string, detail = ''): void {
  console.info(`[device] ${name} ${detail}`.trimEnd());
}
