import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeQrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
  CameraView: jest.requireActual('react-native').View,
}));

it('reports a denied permission', async () => {
  expect(await nativeQrScanner.requestPermission()).toBe(false);
});

it('reports the content of a scanned code', () => {
  const onScan = jest.fn();
  render(<nativeQrScanner.Viewfinder onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: 'https://foyer.example/join/K7MQ4TWX' });

  expect(onScan).toHaveBeenCalledWith('https://foyer.example/join/K7MQ4TWX');
});
