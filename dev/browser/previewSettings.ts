/** Developers and end-to-end tests control the preview through these localStorage entries. */
export type PreviewSetting = 'apiUrl' | 'cameraPermission' | 'pushPermission' | 'tappedPush';

export function readPreviewSetting(name: PreviewSetting): string | null {
  return localStorage.getItem(`preview.${name}`);
}

/** Logs what a phone would do now. End-to-end tests wait for these console messages. */
export async function logDeviceAction(action: string, detail: unknown = ''): Promise<void> {
  console.info(`device action: ${action} ${JSON.stringify(detail)}`);
}
