import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Document } from '@/api/types';
import { Badge, FileRow, IconButton } from '@/components';
import { spacing } from '@/theme';

import { useAudienceLabel } from './useAudienceLabel';
import { useDocumentFile } from './useDocumentFile';

/** It holds the progress of its download, so give it a key in a list that recycles rows. */
export function DocumentRow({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  return (
    <FileRow
      file={document}
      cachedFile={useDocumentFile(document)}
      title={document.title}
      detail={useAudienceLabel(document)}
      badge={document.isNew && <Badge tone="primary" label={t('documents.new')} />}
      action={
        <IconButton
          icon="ellipsis-vertical"
          label={t('documents.actionsFor', { title: document.title })}
          onPress={() => router.push(`/documents/${document.id}`)}
          style={styles.action}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ action: { marginRight: -spacing.md } });
