import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, Row, SectionHeader } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

export const IMPORT_COLUMNS = ['building', 'street', 'unit'] as const;

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={t('buildings.import.introTitle')} />
      <AppText color="secondary">{t('buildings.import.intro')}</AppText>
      <Row align="stretch" style={styles.table}>
        {IMPORT_COLUMNS.map((column) => (
          <Column key={column} style={styles.column}>
            <AppText
              variant="captionStrong"
              color="primary"
              style={[styles.cell, styles.headerCell]}
            >
              {t(`buildings.import.columns.${column}`)}
            </AppText>
            <AppText variant="caption" style={styles.cell}>
              {t(`buildings.import.example.${column}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="caption" color="muted">
        {t('buildings.import.formats')}
      </AppText>
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  table: {
    gap: 0,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  column: { flexGrow: 1, flexShrink: 1 },
  cell: { padding: spacing.sm },
  headerCell: { backgroundColor: tones.primary.tint },
}));
