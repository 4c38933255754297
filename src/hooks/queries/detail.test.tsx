import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Text } from 'react-native';

import { createProblem } from '@test/FakeApi';
import { createConversation } from '@test/fixtures/chat';
import { createListing } from '@test/fixtures/listings';
import { createReport, createSharedReport } from '@test/fixtures/reports';
import { BUILDING_ID, createPage } from '@test/fixtures/users';
import { advanceTime, renderScreen } from '@test/renderScreen';

import { useConversation, useConversations } from './conversations';
import { useListing, useListings } from './listings';
import { useReport, useReports } from './reports';
import { useSharedReport, useSharedReports } from './sharedReports';

const RESPONSE_DELAY_MS = 1000;

it.each([
  ['/conversations', createConversation(), useConversation, useConversations, ''],
  ['/listings', createListing(), useListing, useListings, {}],
  ['/reports', createReport(), useReport, useReports, {}],
  ['/shared-reports', createSharedReport(), useSharedReport, useSharedReports, BUILDING_ID],
])(
  'shows the list item of %s only until its request is answered with 404',
  async (path, item, useDetail, useList, listArgument) => {
    function Detail() {
      return <Text>{useDetail(item.id).data ? 'cached' : 'evicted'}</Text>;
    }
    function Screen() {
      return useList(listArgument).data && <Detail />;
    }
    await renderScreen(Screen, {
      stubs: {
        [`GET ${path}`]: createPage([item]),
        [`GET ${path}/${item.id}`]: () =>
          delay(RESPONSE_DELAY_MS).then(() => createProblem(404, 'not_found')),
      },
    });
    expect(screen.getByText('cached')).toBeVisible();

    await advanceTime(2 * RESPONSE_DELAY_MS);

    expect(screen.getByText('evicted')).toBeVisible();
  },
);
