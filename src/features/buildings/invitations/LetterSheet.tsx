import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { localeValues } from '@/api/generated/schema';
import type { Locale, QueryParams } from '@/api/types';
import { AppText, Button, Column, Sheet } from '@/components';
import { useShareGeneratedFile } from '@/hooks/queries/cachedFiles';
import { useMemberBuilding } from '@/hooks/useMemberBuildings';

/** Without `batchId` and `invitationId`, it selects every unused code of the building. */
type LetterSelection = Omit<QueryParams<'getInvitationLetters'>, 'locale'> & { buildingId: string };

export function LetterButtons({ buildingId, ...filters }: LetterSelection): ReactElement {
  const { t } = useTranslation();
  const buildingName = useMemberBuilding(buildingId)?.name;
  const { shareFile, isPending } = useShareGeneratedFile();
  const [requestedLocale, setRequestedLocale] = useState<Locale>();

  function shareLetters(locale: Locale): void {
    setRequestedLocale(locale);
    shareFile({
      url: `/buildings/${buildingId}/invitation-letters`,
      params: { ...filters, locale },
      fileName: t('buildings.letters.fileName', { buildingName, lng: locale }),
      mimeType: 'application/pdf',
    });
  }

  return (
    <Column gap="md">
      <AppText color="secondary">{t('buildings.letters.hint')}</AppText>
      {localeValues.map((locale) => (
        <Button
          key={locale}
          variant="outline"
          icon="print-outline"
          label={t(`buildings.letters.locales.${locale}`)}
          loading={isPending && locale === requestedLocale}
          disabled={isPending}
          onPress={() => shareLetters(locale)}
        />
      ))}
    </Column>
  );
}

export function LetterSheet({
  visible,
  onClose,
  ...selection
}: LetterSelection & { visible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t(selection.invitationId ? 'buildings.letters.printOne' : 'buildings.letters.title')}
      onClose={onClose}
    >
      <LetterButtons {...selection} />
    </Sheet>
  );
}
