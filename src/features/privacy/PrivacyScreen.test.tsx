import { screen } from '@testing-library/react-native';

import { pressControl, renderScreen } from '@test/renderScreen';

import { PrivacyScreen } from './PrivacyScreen';

it('shows the summary while offline', async () => {
  await renderScreen(PrivacyScreen, { isOffline: true });

  expect(screen.getByRole('heading', { name: 'Who sees what' })).toBeVisible();
});

it('opens the privacy page of the server', async () => {
  const { adapters } = await renderScreen(PrivacyScreen);

  await pressControl('Read the full text');

  expect(adapters.system.openUrl).toHaveBeenCalledWith('https://foyer.test/privacy');
});
