import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Card, Row, useConfirm } from '@/components';
import { useOutbox } from '@/hooks/useOutbox';
import { describeFailure } from '@/i18n/errorMessages';
import type { OutboxEntry } from '@/redux/slices/outbox';

type RefusalCardProps = {
  entry: OutboxEntry;
  title: string;
  /** What the user wrote, unless the screen shows it elsewhere. */
  text?: string;
  /** Omit it when no edit could make the server accept the entry. */
  onEdit?(): void;
  onDiscard?(): void;
};

/** Says why the server refused an outbox entry, and offers to edit or discard it. */
export function RefusalCard({
  entry,
  title,
  text,
  onEdit,
  onDiscard,
}: RefusalCardProps): ReactElement {
  const { t } = useTranslation();
  const { discardEntry } = useOutbox();
  const requestConfirmation = useConfirm();
  const failure = entry.failure?.errors?.[0] ?? entry.failure;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      tone: 'danger',
      title: t('reports.outbox.discardTitle'),
      message: t('common.discardDraftMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) {
      onDiscard?.();
      discardEntry(entry.clientId);
    }
  }

  return (
    <Card>
      <Banner
        icon="alert-circle"
        tone="danger"
        message={title}
        detail={failure ? describeFailure(failure) : undefined}
      />
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      <Row wrap>
        <Button
          compact
          grow
          variant="dangerOutline"
          label={t('common.discard')}
          onPress={confirmDiscard}
        />
        {onEdit && <Button compact grow label={t('common.edit')} onPress={onEdit} />}
      </Row>
    </Card>
  );
}
