import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { resolveFile } from './fileStorage';

/** Hands a file of the FileStorage to other apps. */
export type FileViewer = {
  /** Rejects when no installed app can show the file. */
  openFile(path: string, mimeType: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
};

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// Android matches intent filters on the bare type, without "; charset=".
function removeParameters(mimeType: string): string {
  return mimeType.replace(/;.*/, '');
}

function shareFile(path: string, mimeType: string): Promise<void> {
  return shareAsync(resolveFile(path).uri, { mimeType: removeParameters(mimeType) });
}

async function startViewIntent(path: string, mimeType: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: resolveFile(path).contentUri,
    type: removeParameters(mimeType),
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const nativeFileViewer: FileViewer = {
  // The iOS sheet previews the file and offers viewers. The Android one omits them.
  openFile: Platform.OS === 'android' ? startViewIntent : shareFile,
  shareFile,
};
