import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack, type RelativePathString } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import type { ServerEvents, User } from '@/api/types';
import { useRuntime, type Runtime } from '@/context/runtime';
import { signIn } from '@/context/session';
import { useAppSelector } from '@/redux/store';
import { createRuntime } from '@/root/createRuntime';
import { Providers } from '@/root/Providers';
import { startSynchronization } from '@/root/synchronization';
import type { Adapters } from '@/services/adapters';

import { createFakeAdapters } from './createFakeAdapters';
import { FakeApi, type Stubs } from './FakeApi';
import { FakeWebSocket } from './FakeWebSocket';
import { createSession, createUnreadCounts, createUser } from './fixtures/users';

/** The fake clock's time at the start of each render: a Friday, 10:00 in Berlin. */
export const NOW = '2027-01-08T09:00:00Z';

type RenderOptions = {
  /** Defaults to a resident. Null signs nobody in, so a stored session applies. */
  user?: User | null;
  stubs?: Stubs;
  /** Pass the adapters of an earlier render to simulate a restart. */
  adapters?: Adapters;
  isOffline?: boolean;
};

type Rendered = { api: FakeApi; adapters: Adapters; runtime: Runtime };

/** Advances the fake timers and lets requests and renders finish. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  options: RenderOptions,
): Promise<Rendered> {
  const {
    user = createUser(),
    adapters = createFakeAdapters(),
    stubs,
    isOffline = false,
  } = options;
  jest.useFakeTimers({ now: new Date(NOW) });
  const api = new FakeApi({
    'GET /me': user ?? createUser(),
    'GET /me/counts': createUnreadCounts(),
    'POST /auth/refresh': createSession(user ?? createUser()),
    ...stubs,
  });
  api.isOffline = isOffline;
  const runtime = await createRuntime(adapters, 'https://foyer.test');
  if (user) {
    await signIn(runtime, createSession(user));
  }
  // renderRouter discards pending timers, and redux-persist never recovers from losing its own.
  await jest.advanceTimersByTimeAsync(10);
  const wrapper = ({ children }: PropsWithChildren): ReactElement => (
    <Providers runtime={runtime}>{children}</Providers>
  );
  renderRouter(routes, { initialUrl, wrapper });
  await advanceTime();
  return { api, adapters, runtime };
}

function ScreenLayout(): ReactElement {
  const runtime = useRuntime();
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  useEffect(() => (isSignedIn ? startSynchronization(runtime) : undefined), [runtime, isSignedIn]);
  return <Stack screenOptions={{ headerShown: false }} />;
}

/**
 * Renders one screen at /screen, on top of "/", with the real store, outbox and API client. Every
 * other route is blank; check navigation with `expect(screen).toHavePathname`.
 */
export async function renderScreen(
  Screen: ComponentType,
  { params, ...options }: RenderOptions & { params?: Record<string, string> } = {},
): Promise<Rendered> {
  // Like the app's layouts, this unmounts a signed-in screen when the session ends.
  function GuardedScreen(): ReactElement | null {
    const isSignedIn = useAppSelector((state) => state.session.user !== null);
    return isSignedIn || options.user === null ? <Screen /> : null;
  }
  const BlankScreen = (): null => null;
  const routes = {
    _layout: ScreenLayout,
    index: BlankScreen,
    screen: GuardedScreen,
    '[...path]': BlankScreen,
  };

  const rendered = await renderRoutes(routes, '/', options);
  act(() => router.push({ pathname: '/screen' as RelativePathString, params }));
  await advanceTime();
  return rendered;
}

/** Renders the app's real routes. It is slower than renderScreen. */
export function renderApp({
  url = '/',
  ...options
}: RenderOptions & { url?: string } = {}): Promise<Rendered> {
  return renderRoutes('./app', url, options);
}

/** Lets the state reach the storage and unmounts, so that the next render is a restart. */
export async function closeApp(): Promise<void> {
  await advanceTime(2000);
  cleanup();
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  // The last match is the topmost one, such as the button of an open dialog.
  const controls = await screen.findAllByRole(role, { name });
  controls.slice(-1).forEach((control) => fireEvent.press(control));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function emitSocketEvent<Type extends keyof ServerEvents>(
  type: Type,
  data: ServerEvents[Type],
): Promise<void> {
  act(() => FakeWebSocket.getLatest().emitEvent(type, data));
  await advanceTime();
}
