import BottomSheet from '@gorhom/bottom-sheet';
import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';

import { advanceTime, pressControl, renderScreen } from '@test/renderScreen';

import { AppText } from '../AppText/AppText';
import { Sheet } from './Sheet';

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <AppText>Background</AppText>
      <Sheet visible={isOpen} title="Menu" onClose={() => setIsOpen(false)} />
    </>
  );
}

it('hides the screen behind it from screen readers', async () => {
  await renderScreen(ScreenWithSheet);

  const background = screen.getByText('Background', { includeHiddenElements: true });

  expect(isHiddenFromAccessibility(background)).toBe(true);
});

it('exposes the screen again after it closes', async () => {
  await renderScreen(ScreenWithSheet);

  await pressControl('Close');

  expect(screen.getByText('Background')).toBeVisible();
});

it('closes on the Android back button', async () => {
  const { adapters } = await renderScreen(ScreenWithSheet);

  act(() => adapters.system.interceptBackButton.mock.lastCall[0]());

  expect(screen.queryByText('Menu')).toBeNull();
});

it('does not cover a screen that opens above its own', async () => {
  await renderScreen(ScreenWithSheet);

  act(() => router.push('/notifications'));
  await advanceTime();

  expect(screen.queryByText('Menu')).toBeNull();
});

it.each([
  [0, 1],
  [-1, 0],
])('at snap index %i moves the screen reader focus %i times', async (snapIndex, expectedCount) => {
  const { adapters } = await renderScreen(() => <Sheet visible title="Menu" onClose={jest.fn()} />);
  await screen.findByRole('heading', { name: 'Menu' });

  // Without a layout, the library never finishes its animation.
  act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onChange(snapIndex));

  expect(adapters.system.moveScreenReaderFocus).toHaveBeenCalledTimes(expectedCount);
});
