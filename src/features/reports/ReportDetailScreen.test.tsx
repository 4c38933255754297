import { screen } from '@testing-library/react-native';

import type { CreateReportCommentRequest, Report, ReportComment } from '@/api/types';
import { createFieldProblem, createProblem, type RecordedRequest } from '@test/FakeApi';
import {
  createHistoryEntry,
  createReport,
  createReportComment,
  REPORT_ID,
} from '@test/fixtures/reports';
import { createPage } from '@test/fixtures/users';
import { advanceTime, closeApp, fillField, pressControl, renderScreen } from '@test/renderScreen';

import { ReportDetailScreen } from './ReportDetailScreen';

const PATH = `/reports/${REPORT_ID}`;
const params = { id: REPORT_ID };

function renderReport(overrides: Partial<Report> = {}, comments: ReportComment[] = []) {
  function storeComment({ body }: RecordedRequest) {
    comments.push(
      createReportComment({ id: 'comment-2', ...(body as CreateReportCommentRequest) }),
    );
    return comments.at(-1);
  }
  return renderScreen(ReportDetailScreen, {
    params,
    stubs: {
      [`GET ${PATH}`]: createReport(overrides),
      [`GET ${PATH}/comments`]: () => createPage([...comments]),
      [`POST ${PATH}/comments`]: storeComment,
    },
  });
}

async function sendComment(text: string) {
  await fillField('Write a comment', text);
  await pressControl('Send');
}

it('shows the description and the photos', async () => {
  await renderReport({ photoKeys: ['photo-1', 'photo-2'] });

  expect(screen.getByText('The pipe under the sink is dripping.')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /Photo \d of 2/ })).toHaveLength(2);
});

it('shows the history with its notes and the steps ahead', async () => {
  await renderReport({
    status: 'acknowledged',
    history: [
      createHistoryEntry('submitted'),
      createHistoryEntry('acknowledged', 'Plumber is booked.'),
    ],
  });

  expect(screen.getByText('Plumber is booked.')).toBeVisible();
  expect(screen.getByText(/Jonas Berg/)).toBeVisible();
  expect(screen.getAllByLabelText('Upcoming step')).toHaveLength(2);
});

it('ends the history of a rejected report', async () => {
  await renderReport({
    status: 'rejected',
    history: [createHistoryEntry('submitted'), createHistoryEntry('rejected', 'Not ours.')],
  });

  expect(screen.getByText('Not ours.')).toBeVisible();
  expect(screen.queryByText('In progress')).toBeNull();
});

it('hides the staff controls from the reporter', async () => {
  await renderReport();

  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Internal' })).toBeNull();
});

it('explains a report that the member cannot read', async () => {
  await renderScreen(ReportDetailScreen, { params });

  expect(screen.getByText(/open only to the person who sent it/)).toBeVisible();
});

it('shows the cached report and comments after an offline restart', async () => {
  const { adapters } = await renderReport({}, [createReportComment()]);
  await closeApp();

  await renderScreen(ReportDetailScreen, { params, adapters, user: null, isOffline: true });

  expect(screen.getByText('Please close the valve.')).toBeVisible();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

it('adds the visit to the calendar in the building’s time zone', async () => {
  const visit = { visitStartsAt: '2027-01-08T13:00:00Z', visitEndsAt: '2027-01-08T15:00:00Z' };
  const { adapters } = await renderReport(visit);

  await pressControl(/Visit: Today, 14:00–16:00/);

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      startDate: new Date(visit.visitStartsAt),
      endDate: new Date(visit.visitEndsAt),
      timeZone: 'Europe/Berlin',
    }),
  );
});

it('shares the PDF', async () => {
  const { adapters } = await renderReport();

  await pressControl('Export as PDF');

  expect(adapters.fileViewer.shareFile).toHaveBeenCalledWith(
    expect.stringContaining('Report 214.pdf'),
    'application/pdf',
  );
});

it.each<[Partial<Report>, RegExp, string]>([
  [{ followUp: { id: 'next', number: 220 } }, /continued in report 220/, '/reports/next'],
  [{ followUpOf: { id: 'first', number: 200 } }, /Follow-up to report 200/, '/reports/first'],
  [{ duplicateOfId: 'shared-1' }, /follow the repair/, '/shared-reports/shared-1'],
  [{ sharedTitle: 'Elevator', affectedCount: 3 }, /3 affected/, `/shared-reports/${REPORT_ID}`],
])('links a report with %j', async (overrides, name, expectedPathname) => {
  await renderReport(overrides);

  await pressControl(name);

  expect(screen).toHavePathname(expectedPathname);
});

describe('feedback', () => {
  it('is not requested for an open report', async () => {
    await renderReport({ status: 'in_progress' });

    expect(screen.queryByText('Is it fixed?')).toBeNull();
  });

  it('confirms the repair', async () => {
    const { api } = await renderReport({ status: 'resolved' });
    const confirmed = createReport({ status: 'resolved', fixed: true });
    api.addStubs({ [`POST ${PATH}/feedback`]: confirmed, [`GET ${PATH}`]: confirmed });

    await pressControl('Yes, it’s fixed');

    expect(api.listRequests(`POST ${PATH}/feedback`)).toMatchObject([{ body: { fixed: true } }]);
    expect(screen.getByText('Confirmed as fixed')).toBeVisible();
    expect(screen.queryByText('Is it fixed?')).toBeNull();
  });

  it('opens the follow-up form', async () => {
    await renderReport({ status: 'resolved' });

    await pressControl('Not fixed');

    expect(screen).toHavePathname(`${PATH}/follow-up`);
  });
});

describe('comments', () => {
  it('explains an empty thread', async () => {
    await renderReport();

    expect(screen.getByText(/No comments yet/)).toBeVisible();
  });

  it('shows a sent comment once', async () => {
    await renderReport();

    await sendComment('Done, thank you.');

    expect(screen.getAllByText('Done, thank you.')).toHaveLength(1);
    expect(screen.queryByText('Sending…')).toBeNull();
  });

  it('keeps an offline comment pending until the connection returns', async () => {
    const { api } = await renderReport();
    api.isOffline = true;
    await sendComment('It is getting worse.');
    expect(screen.getByText('Pending, not sent yet')).toBeVisible();

    api.isOffline = false;
    await advanceTime(60_000);

    expect(api.listRequests(`POST ${PATH}/comments`)).toMatchObject([
      { body: { text: 'It is getting worse.', internal: false } },
    ]);
  });

  it('sends a refused comment again after an edit', async () => {
    const { api } = await renderReport();
    api.addStubs({ [`POST ${PATH}/comments`]: createFieldProblem('text', 'invalid_value') });
    await sendComment('First attempt');
    expect(screen.getByText(/characters that can’t be saved/)).toBeVisible();

    await pressControl('Edit');
    await fillField('Comment', 'Second attempt');
    await pressControl('Send again');

    expect(api.listRequests(`POST ${PATH}/comments`).at(-1)?.body).toMatchObject({
      text: 'Second attempt',
    });
  });

  it('loads further pages on request', async () => {
    const listComments = (request: RecordedRequest) =>
      request.params.cursor
        ? createPage([createReportComment({ id: 'newer', text: 'On my way.' })])
        : createPage([createReportComment()], 'next');
    await renderScreen(ReportDetailScreen, {
      params,
      stubs: { [`GET ${PATH}`]: createReport(), [`GET ${PATH}/comments`]: listComments },
    });

    await pressControl('Show newer comments');

    expect(screen.getByText('On my way.')).toBeVisible();
  });

  it('retries after an error', async () => {
    const { api } = await renderScreen(ReportDetailScreen, {
      params,
      stubs: {
        [`GET ${PATH}`]: createReport(),
        [`GET ${PATH}/comments`]: createProblem(429, 'too_many_attempts'),
      },
    });
    api.addStubs({ [`GET ${PATH}/comments`]: createPage([createReportComment()]) });

    await pressControl(/comments couldn’t be loaded/);

    expect(screen.getByText('Please close the valve.')).toBeVisible();
  });
});
