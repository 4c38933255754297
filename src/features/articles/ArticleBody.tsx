import { range } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import type { RenderFunction, RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components';
import { getPhotoId, type Photo } from '@/hooks/useFormFiles';

import { parseImageSource } from './imageSources';
import { MarkdownImage, MarkdownLink, MarkdownListItem, MarkdownTable } from './markdownElements';
import { useMarkdownStyles } from './markdownStyles';

const ALLOWED_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

// Indenting a line, or typing a hyphen below it, must not turn it into code or a heading.
const parser = MarkdownIt({ html: false, linkify: true }).disable(['code', 'lheading']);

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles[node.type]}>
    {children}
  </View>
);

function createRules(photos: Photo[] = []): RenderRules {
  return {
    ...Object.fromEntries(range(1, 7).map((level) => [`heading${level}`, renderHeading])),
    link: ({ key, attributes }, children) =>
      ALLOWED_LINK_PATTERN.test(attributes.href) ? (
        <MarkdownLink key={key} url={attributes.href}>
          {children}
        </MarkdownLink>
      ) : (
        children
      ),
    // A link around an image. The default rule would open any scheme.
    blocklink: (_node, children) => children,
    list_item({ key, index }, children, [list]) {
      const number =
        list?.type === 'ordered_list' ? (list.attributes.start ?? 1) + index : undefined;
      return (
        <MarkdownListItem key={key} number={number}>
          {children}
        </MarkdownListItem>
      );
    },
    table({ key, children: [head] }, children) {
      const columnCount = head?.children[0]?.children.length ?? 1;
      return (
        <MarkdownTable key={key} columnCount={columnCount}>
          {children}
        </MarkdownTable>
      );
    },
    image({ key, attributes: { src, alt } }) {
      const photoId = parseImageSource(src);
      if (photoId === undefined) {
        return (
          <AppText key={key} color="secondary">
            {alt}
          </AppText>
        );
      }
      const photo = photos.find((candidate) => getPhotoId(candidate) === photoId) ?? photoId;
      return <MarkdownImage key={key} photo={photo} caption={alt} />;
    },
  };
}

type ArticleBodyProps = {
  markdown: string;
  /** The editor's photos, which need not be uploaded yet. */
  photos?: Photo[];
};

export function ArticleBody({ markdown, photos }: ArticleBodyProps): ReactElement {
  const styles = useMarkdownStyles();
  // Each render of MarkdownDisplay parses again and remounts every element.
  const rules = useMemo(() => createRules(photos), [photos]);
  return (
    <MarkdownDisplay markdownit={parser} rules={rules} style={styles} mergeStyle={false}>
      {markdown}
    </MarkdownDisplay>
  );
}
