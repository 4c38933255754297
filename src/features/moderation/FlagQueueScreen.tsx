import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flag } from '@/api/types';
import { DetailListScreen } from '@/components';
import { useFlags } from '@/hooks/queries/flags';

import { CloseFlagDialog } from './CloseFlagDialog';
import { FlagCard, type FlagResolution } from './FlagCard';
import { RemoveListingDialog } from './RemoveListingDialog';

export function FlagQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFlags();
  const [selection, setSelection] = useState<{ flag: Flag; resolution: FlagResolution } | null>(
    null,
  );
  const closeDialog = (): void => setSelection(null);

  return (
    <>
      <DetailListScreen
        header={{ title: t('navigation.flags'), subtitle: t('moderation.queueSubtitle') }}
        query={query}
        renderItem={(flag) => (
          <FlagCard flag={flag} onResolve={(resolution) => setSelection({ flag, resolution })} />
        )}
        emptyState={{
          icon: 'shield-checkmark',
          title: t('moderation.emptyTitle'),
          message: t('moderation.emptyMessage'),
        }}
        offlineMessage={t('moderation.offline')}
      />
      {selection &&
        (selection.resolution === 'removeListing' ? (
          <RemoveListingDialog listingId={selection.flag.targetId} onClose={closeDialog} />
        ) : (
          <CloseFlagDialog
            flagId={selection.flag.id}
            resolution={selection.resolution}
            onClose={closeDialog}
          />
        ))}
    </>
  );
}
