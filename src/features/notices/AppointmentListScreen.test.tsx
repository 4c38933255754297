import { screen } from '@testing-library/react-native';

import { createAppointment } from '@test/fixtures/notices';
import { createPage, createUser } from '@test/fixtures/users';
import { closeApp, pressControl, renderScreen } from '@test/renderScreen';

import { AppointmentListScreen } from './AppointmentListScreen';

const stubs = { 'GET /appointments': createPage([createAppointment()]) };

it('shows when an appointment is and opens its notice', async () => {
  await renderScreen(AppointmentListScreen, { stubs });
  expect(screen.getByText('Tuesday,')).toBeVisible();
  expect(screen.getByText('10:00–12:00')).toBeVisible();

  await pressControl(/In 4 days/);

  expect(screen).toHavePathname('/notices/notice-1');
});

it('explains an empty list', async () => {
  await renderScreen(AppointmentListScreen, { stubs: { 'GET /appointments': createPage([]) } });

  expect(screen.getByText('No upcoming appointments')).toBeVisible();
});

it('lets staff compose an appointment', async () => {
  await renderScreen(AppointmentListScreen, { stubs, user: createUser('building_manager') });

  await pressControl('Appointment');

  expect(screen).toHavePathnameWithParams('/notices/new?type=appointment');
});

it('offers a retry when nothing could be loaded', async () => {
  const { api } = await renderScreen(AppointmentListScreen, { stubs, isOffline: true });
  api.isOffline = false;

  await pressControl('Try again');

  expect(screen.getByText('Water shut off')).toBeVisible();
});

it('shows the stored appointments after a restart without a connection', async () => {
  const { adapters } = await renderScreen(AppointmentListScreen, { stubs });
  await closeApp();

  await renderScreen(AppointmentListScreen, { adapters, user: null, isOffline: true });

  expect(screen.getByText('Water shut off')).toBeVisible();
});
