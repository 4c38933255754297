import type { Page } from '@playwright/test';

import { pressButton } from './phone';

/** Presses a button that opens the file picker, and picks one file per entry of `contentsByName`. */
export async function chooseTextFiles(
  page: Page,
  buttonName: string,
  contentsByName: Record<string, string>,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(files);
}
