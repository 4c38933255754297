import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ArticleTopic } from '@/api/types';
import { CategoryArt } from '@/components';
import type { Photo } from '@/hooks/useFormFiles';
import { createStyles, radius } from '@/theme';

import { ArticlePhoto } from './ArticlePhoto';
import { TopicIllustration } from './TopicIllustration';
import { TOPIC_APPEARANCES } from './topics';

type CoverProps = { topic: ArticleTopic; photo: Photo | null };

export function ArticleCover({
  topic,
  photo,
  style,
}: CoverProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const coverStyle = [useStyles().cover, style];
  return photo ? (
    <ArticlePhoto photo={photo} fullSize style={coverStyle} />
  ) : (
    <TopicIllustration topic={topic} style={coverStyle} />
  );
}

export function ArticleThumbnail({ topic, photo }: CoverProps): ReactElement {
  const styles = useStyles();
  return photo ? (
    <ArticlePhoto photo={photo} style={styles.thumbnail} />
  ) : (
    <CategoryArt {...TOPIC_APPEARANCES[topic]} iconSize={28} style={styles.thumbnail} />
  );
}

const useStyles = createStyles(({ tones }) => ({
  cover: {
    width: '100%',
    aspectRatio: 320 / 150,
    overflow: 'hidden',
    backgroundColor: tones.neutral.tint,
  },
  thumbnail: { width: 68, height: 68, borderRadius: radius.md },
}));
