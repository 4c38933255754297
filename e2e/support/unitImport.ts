import type { Page } from '@playwright/test';

import { pressButton } from './phone';

/** Three buildings with six units, in the layout of a German office's spreadsheet. */
export const IMPORT_LINES = [
  'Bestand Januar;;',
  ';;',
  'EINHEIT;Gebäude;Straße',
  '01;Grüner Hof;Schloßweg 3, 10969 Berlin',
  '1.10;Grüner Hof;Schloßweg 3, 10969 Berlin',
  'Dachgeschoß;Grüner Hof;Schloßweg 3, 10969 Berlin',
  'EG Süd;Haus am Fluß;Uferstraße 21, 13357 Berlin',
  'EG Nord;Haus am Fluß;Uferstraße 21, 13357 Berlin',
  'Flat 1;Oak House;Oak Lane 8',
];

/** Presses `buttonName` and picks a file of `lines`, encoded as Excel for Windows saves CSV. */
export async function chooseImportFile(
  page: Page,
  buttonName: string,
  lines: string[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'Bestand.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), 'latin1'),
  });
}
