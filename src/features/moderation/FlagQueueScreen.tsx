import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailListScreen } from '@/components';
import { useFlags } from '@/hooks/queries/flags';

import { FlagCard } from './FlagCard';
import { RemoveListingDialog } from './RemoveListingDialog';

export function FlagQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFlags();
  const [selectedListingId, setSelectedListingId] = useState<string | null>(null);

  return (
    <>
      <DetailListScreen
        header={{ title: t('navigation.flags'), subtitle: t('moderation.queueSubtitle') }}
        query={query}
        renderItem={(flag) => (
          <FlagCard
            key={flag.id}
            flag={flag}
            onRemoveListing={() => setSelectedListingId(flag.targetId)}
          />
        )}
        emptyState={{
          icon: 'shield-checkmark',
          title: t('moderation.emptyTitle'),
          message: t('moderation.emptyMessage'),
        }}
        offlineMessage={t('moderation.offline')}
      />
      {selectedListingId !== null && (
        <RemoveListingDialog
          listingId={selectedListingId}
          onClose={() => setSelectedListingId(null)}
        />
      )}
    </>
  );
}
