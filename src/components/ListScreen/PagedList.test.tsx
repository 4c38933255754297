import { act, screen } from '@testing-library/react-native';

import { usePagedQuery } from '@/hooks/queries/pagination';
import { createPage } from '@test/fixtures/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { AppText } from '../AppText/AppText';
import { DetailListScreen } from './ListScreen';

const measureLayout = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');

// FlashList's running average of this height, followed by zeros, rounds to a negative number.
const ROW_HEIGHT = 112;

function setRowHeight(height) {
  jest
    .spyOn(measureLayout, 'measureItemLayout')
    .mockReturnValue({ x: 0, y: 0, width: 390, height });
}

it('mounts new rows after its previous rows were measured on a hidden screen', async () => {
  const fetchPage = jest.fn().mockResolvedValue(createPage([]));
  const Screen = () => (
    <DetailListScreen
      header={{ title: 'Rows' }}
      query={usePagedQuery({ queryKey: ['rows'], fetchPage })}
      renderItem={({ id }) => <AppText>{id}</AppText>}
      emptyState={null}
    />
  );
  const { runtime } = await renderScreen(Screen);
  async function loadRows(ids, height) {
    setRowHeight(height);
    fetchPage.mockResolvedValue(createPage(ids.map((id) => ({ id }))));
    await act(() => runtime.queryClient.refetchQueries({ queryKey: ['rows'] }));
    await advanceTime();
  }
  await loadRows(['1', '2', '3', '4'], ROW_HEIGHT);
  await loadRows(['1', '2', '3', '4', '5'], 0);
  await loadRows([], 0);

  await loadRows(['new row'], ROW_HEIGHT);

  expect(screen.getByText('new row')).toBeVisible();
});
