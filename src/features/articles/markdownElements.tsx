import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, useWindowDimensions, View } from 'react-native';

import { AppText, Column, Row } from '@/components';
import { useAdapters } from '@/context/runtime';
import { showToast } from '@/hooks/toast';
import type { Photo } from '@/hooks/useFormFiles';
import { createStyles, radius, spacing, typography } from '@/theme';

import { ArticlePhoto } from './ArticlePhoto';

const MIN_COLUMN_WIDTH = 110;
const DEFAULT_ASPECT_RATIO = 3 / 2;

export function MarkdownLink({ url, children }: PropsWithChildren<{ url: string }>): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const showFailure = (): void => showToast(t('articles.linkFailed'), { type: 'error' });
  return (
    <Text role="link" onPress={() => system.openUrl(url).catch(showFailure)}>
      {children}
    </Text>
  );
}

/** An item without a `number` has a bullet. */
export function MarkdownListItem({
  number,
  children,
}: PropsWithChildren<{ number?: number }>): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-start" gap={number === undefined ? 'xs' : 'md'}>
      {number === undefined ? (
        <View aria-hidden style={styles.marker}>
          <AppText variant="reading" color="link">
            •
          </AppText>
        </View>
      ) : (
        <View style={[styles.marker, styles.numberMarker]}>
          <AppText variant="bodyStrong" color="primary">
            {number}
          </AppText>
        </View>
      )}
      <Column fill gap="sm">
        {children}
      </Column>
    </Row>
  );
}

/** Scrolls sideways when its columns do not fit at the current text size. */
export function MarkdownTable({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactElement {
  const styles = useStyles();
  const size = { width: columnCount * MIN_COLUMN_WIDTH * useWindowDimensions().fontScale };
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.tableScroller}>
      <View style={[styles.table, size]}>{children}</View>
    </ScrollView>
  );
}

export function MarkdownImage({ photo, caption }: { photo: Photo; caption: string }): ReactElement {
  const styles = useStyles();
  const [shape, setShape] = useState({ aspectRatio: DEFAULT_ASPECT_RATIO });
  return (
    <Column gap="sm">
      <ArticlePhoto
        photo={photo}
        fullSize
        onLoad={({ source }) => setShape({ aspectRatio: source.width / source.height })}
        style={[styles.image, shape]}
      />
      {caption !== '' && (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  marker: {
    minWidth: typography.reading.lineHeight,
    minHeight: typography.reading.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numberMarker: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.primary.tint,
  },
  tableScroller: { flexGrow: 1 },
  table: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
  image: { width: '100%', borderRadius: radius.md, backgroundColor: tones.neutral.tint },
}));
