import type { Locator, Page, WebSocketRoute } from '@playwright/test';
import { mapValues } from 'es-toolkit';

import type { Locale, Session } from '@/api/types';

import { API_ADDRESS, API_URL } from './addresses';

type AppSetup = { session: Session | null; locale?: Locale; apiUrl?: string };

function encodeSlice(state: Record<string, unknown>): string {
  return JSON.stringify(mapValues(state, (value) => JSON.stringify(value)));
}

/** Stores what the app would have stored after signing in, before the page's first load. */
export async function installApp(
  page: Page,
  { session, locale, apiUrl = API_URL }: AppSetup,
): Promise<void> {
  const items: Record<string, string> = {
    'preview.apiUrl': apiUrl,
    'persist:settings': encodeSlice({ locale: locale ?? null }),
  };
  if (session) {
    const { user, ...tokens } = session;
    items['secure.tokens'] = JSON.stringify({
      ...tokens,
      userId: user.id,
      receivedAtMs: Date.now(),
    });
    items['persist:session'] = encodeSlice({ user });
  }
  await page.addInitScript((initialItems) => {
    if (localStorage.length === 0) {
      Object.assign(localStorage, initialItems);
    }
    Object.defineProperty(navigator, 'onLine', {
      get: () => localStorage.getItem('isOffline') !== 'true',
    });
  }, items);
  await interceptSockets(page);
}

const networkStates = new WeakMap<Page, { isOffline: boolean; sockets: WebSocketRoute[] }>();

async function interceptSockets(page: Page): Promise<void> {
  const state = { isOffline: false, sockets: [] as WebSocketRoute[] };
  networkStates.set(page, state);
  await page.routeWebSocket(`ws://${API_ADDRESS}/ws`, async (socket) => {
    if (state.isOffline) {
      await socket.close();
    } else {
      state.sockets.push(socket, socket.connectToServer());
    }
  });
}

/** Cuts the app off from the API. Unlike Playwright's setOffline, the page can still be reloaded. */
export async function setAirplaneMode(page: Page, isOffline: boolean): Promise<void> {
  const state = networkStates.get(page);
  if (!state) {
    throw new Error('setAirplaneMode requires a page that installApp has prepared');
  }
  state.isOffline = isOffline;
  if (isOffline) {
    await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    await Promise.all(state.sockets.splice(0).map((socket) => socket.close()));
  } else {
    await page.unroute(`${API_URL}/**`);
  }
  await page.evaluate((value) => {
    localStorage.setItem('isOffline', String(value));
    (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(
      new Event('change'),
    );
  }, isOffline);
}

/** Waits until the app has stored `text`, in its offline cache or a draft, and then restarts it. */
export async function restartAfterStoring(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) =>
      Object.entries<string>(localStorage).some(
        ([key, item]) => key.startsWith('persist:') && item.includes(expected),
      ),
    text,
  );
  await page.reload();
}

/** Like getByText, without the matches in the hidden screens below the current one. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  // The last match is the topmost one, such as the button of an open dialog.
  return page.getByRole('button', { name, exact: true, disabled: false }).last().click();
}

/** Resolves to the log line of an action that only a phone can perform, such as "openSettings". */
export async function waitForDeviceAction(page: Page, action: string): Promise<string> {
  const message = await page.waitForEvent('console', (logged) =>
    logged.text().startsWith(`device action: ${action}`),
  );
  return message.text();
}

/** Presses "Add photo" and picks `count` photos of 3000 by 2000 pixels from the gallery. */
export async function addPhotos(page: Page, count: number): Promise<void> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 2000 });
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'steelblue';
    context.fillRect(0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg');
  });
  const photo = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await (await fetch(dataUrl)).arrayBuffer()),
  };

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(Array.from({ length: count }, () => photo));
  await page.getByRole('button', { name: `Remove photo ${count}` }).waitFor();
}
