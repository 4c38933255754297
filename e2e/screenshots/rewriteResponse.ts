import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';

/** Passes the JSON responses of `pathGlob` through `transform`, leaving the shared database unchanged. */
export async function rewriteResponse<Body>(
  page: Page,
  pathGlob: string,
  transform: (body: Body) => Body,
): Promise<void> {
  await page.route(`${API_URL}${pathGlob}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}
