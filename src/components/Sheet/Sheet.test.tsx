import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/renderScreen';

import { Sheet } from './Sheet';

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
