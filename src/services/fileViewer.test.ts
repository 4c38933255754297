import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileViewer } from './fileViewer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./fileStorage', () => ({
  resolveFile: (path) => ({ uri: `file:///${path}`, contentUri: `content://${path}` }),
}));

it('opens a file with a VIEW intent on Android and with the preview sheet on iOS', async () => {
  await nativeFileViewer.openFile('rules.txt', 'text/plain; charset=utf-8');

  expect([...startActivityAsync.mock.calls, ...shareAsync.mock.calls]).toEqual([
    Platform.select({
      android: [
        'android.intent.action.VIEW',
        { data: 'content://rules.txt', type: 'text/plain', flags: 1 },
      ],
      ios: ['file:///rules.txt', { mimeType: 'text/plain' }],
    }),
  ]);
});

it('shares a file through the system sheet', async () => {
  await nativeFileViewer.shareFile('rules.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///rules.pdf', { mimeType: 'application/pdf' });
});
