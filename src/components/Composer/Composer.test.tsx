import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { fillField, renderScreen } from '@test/renderScreen';

import { Composer } from './Composer';

const LIMITS = { text: { maxLength: 100 }, photoKeys: { maxItems: 1 } };

function renderComposer() {
  return renderScreen(() => (
    <Composer draftKey="chat" placeholder="Message" limits={LIMITS} onSend={jest.fn()} />
  ));
}

it('fits one line of text at 200% while it is empty', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });

  await renderComposer();

  expect(screen.getByLabelText('Message')).toHaveStyle({ height: 68 });
});

it('has no fixed height once it has text', async () => {
  await renderComposer();

  await fillField('Message', 'First line\nSecond line');

  expect(StyleSheet.flatten(screen.getByLabelText('Message').props.style).height).toBeUndefined();
});
