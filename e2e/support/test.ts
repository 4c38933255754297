import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Session } from '@/api/types';

import { createTestBuilding, type TestBuilding } from './api';
import { installApp } from './phone';

type Fixtures = {
  building: TestBuilding;
  /** Opens the app in a new browser context, signed in unless `session` is null. */
  openApp(session: Session | null, path?: string, apiUrl?: string): Promise<Page>;
};

/** A test also fails when the app throws or reports a crash. */
export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  building: async ({}, provide) => provide(await createTestBuilding()),

  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async (session, path = '/', apiUrl) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(String(error.stack)));
      page.on(
        'console',
        (message) => message.text().startsWith('crash report:') && crashes.push(message.text()),
      );
      await installApp(page, { session, apiUrl });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
