import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Locale, Session, User } from '@/api/types';
import { i18n } from '@/i18n';

import { callApi, createSeededSession, type SeededAccount } from '../support/api';
import { installApp } from '../support/phone';

type Capture = {
  /** One screenshot is taken per account. Null is signed out. */
  accounts: (SeededAccount | null)[];
  path: string;
  /** Navigates from `path` to the screen. `t` translates into the screenshot's language. */
  prepare?(page: Page, t: TFunction): Promise<unknown>;
};

export const ALL_ROLES: SeededAccount[] = [
  'resident',
  'owner',
  'buildingManager',
  'propertyManager',
];
export const ALL_ACCOUNTS: SeededAccount[] = [
  ...ALL_ROLES,
  'emptyBuildingResident',
  'emptyBuildingManager',
];

const ANIMATION_DURATION_MS = 700;
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

/**
 * The server renders notifications and articles in the account's locale. Projects run in order, so
 * parallel workers store the same `locale`, except for the last captures of a project.
 */
async function createLocalizedSession(account: SeededAccount, locale: Locale): Promise<Session> {
  const session = await createSeededSession(account);
  return { ...session, user: await callApi<User>(session, 'PATCH /me', { locale }) };
}

/** Declares tests that save screenshots/<variant>/<name>.<account>.png and check the screen with axe. */
export function captureScreen(name: string, { accounts, path, prepare }: Capture): void {
  for (const account of accounts) {
    const fileName = `${name}.${account ?? 'signedOut'}`;
    test(fileName, async ({ page, locale: browserLocale }, { project }) => {
      const locale = browserLocale === 'de-DE' ? 'de' : 'en';
      const t = i18n.getFixedT(locale);
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      const session = account && (await createLocalizedSession(account, locale));
      await installApp(page, { locale, session });

      await page.goto(path);
      await page.getByRole('button').first().waitFor();
      await prepare?.(page, t);
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${fileName}.png` });

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousFindings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
        );
      expect(seriousFindings).toEqual([]);
    });
  }
}
