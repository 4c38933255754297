import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, SectionHeader } from '@/components';

export function RulesAndTerms({ houseRules }: { houseRules: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Column gap="xs">
        <SectionHeader title={t('auth.houseRules')} />
        <AppText variant="reading" color={houseRules ? 'text' : 'secondary'}>
          {houseRules || t('auth.noHouseRules')}
        </AppText>
      </Column>
      <Column gap="xs">
        <SectionHeader title={t('auth.termsOfUse')} />
        <AppText variant="reading">{t('auth.termsText')}</AppText>
      </Column>
    </Column>
  );
}
