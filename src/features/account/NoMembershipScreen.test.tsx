import { screen } from '@testing-library/react-native';

import { createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { NoMembershipScreen } from './NoMembershipScreen';

const user = createUser('resident', { memberships: [] });

it.each([
  [/^Enter a new code/, '/account/add-home'],
  [/^Profile and settings/, '/account'],
])('links %s to %s', async (name, expectedPath) => {
  await renderScreen(NoMembershipScreen, { user });

  await pressControl(name);

  expect(screen).toHavePathname(expectedPath);
});

it('signs out', async () => {
  const { runtime } = await renderScreen(NoMembershipScreen, { user });

  await pressControl(/^Sign out/);
  await pressControl('Sign out');

  expect(runtime.store.getState().session.user).toBeNull();
});
