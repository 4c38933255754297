import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '../DetailScreen/DetailScreen';
import { useConfirm } from '../Dialog/ConfirmProvider';

type DraftScreenProps = Omit<ComponentProps<typeof DetailScreen>, 'action'> & {
  /** The result of useDraftForm. */
  draft: { hasDraft: boolean; clearDraft(): void };
};

/** A DetailScreen for a form with a draft: it says "Draft saved" and can discard the draft. */
export function DraftScreen({ draft, subtitle, ...screenProps }: DraftScreenProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      tone: 'danger',
      title: t('common.discardDraftTitle'),
      message: t('common.discardDraftMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) {
      draft.clearDraft();
    }
  }

  return (
    <DetailScreen
      {...screenProps}
      subtitle={draft.hasDraft ? t('common.draftSaved') : subtitle}
      action={
        draft.hasDraft && {
          icon: 'trash-outline',
          label: t('common.discardDraft'),
          onPress: confirmDiscard,
        }
      }
    />
  );
}
