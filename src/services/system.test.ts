import { Image } from 'expo-image';
import { Appearance, BackHandler, Share } from 'react-native';

import { nativeSystem } from './system';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

it('clears the memory and the disk cache of images', async () => {
  await nativeSystem.clearImageCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await nativeSystem.shareText('K7MQ4TWX');

  expect(share).toHaveBeenCalledWith({ message: 'K7MQ4TWX' });
});

it('replaces the default action of the back button', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  nativeSystem.interceptBackButton(listener);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the appearance "%s" as the color scheme "%s"', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  nativeSystem.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
