/** Operating system features. Every method rejects when the system refuses the call. */
export interface SystemService {
  /** Resolves to false when `text` did not reach the clipboard. */
  writeClipboardText(text: string): Promise<boolean>;
  readClipboardText(): Promise<string>;
  shareText(text: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** Opens the settings page nearest to the device-wide location switch. */
  openLocationSettings(): Promise<void>;
  openWebPage(url: string): Promise<void>;
  playLightHaptic(): Promise<void>;
}
