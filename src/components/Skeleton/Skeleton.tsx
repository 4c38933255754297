import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';

export function Skeleton({ cardCount = 4 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {range(cardCount).map((index) => (
        <Card key={index}>
          <Row gap="md" align="flex-start">
            <View style={styles.tile} />
            <Column fill gap="sm">
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ tones }) => ({
  tile: { width: 44, height: 44, borderRadius: radius.md, backgroundColor: tones.neutral.tint },
  line: { height: 12, borderRadius: radius.sm, backgroundColor: tones.neutral.tint },
  shortLine: { width: '55%', height: 16 },
}));
