import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { createRefusal } from '@/api/errors';
import { limits } from '@/api/generated/limits';
import { AppText, Icon, PhotoSourceSheet, Touchable } from '@/components';
import { showErrorToast } from '@/hooks/toast';
import type { LocalFile } from '@/services/localFiles';
import { COMPACT_FONT_SCALE, createStyles, fonts, radius, sizes, spacing } from '@/theme';

import type { ArticleValues } from './articleForm';
import {
  getSelectedText,
  insertBlock,
  insertLink,
  toggleEmphasis,
  toggleLineStyle,
} from './formatting';
import { LinkDialog } from './LinkDialog';
import { toPhotoReference } from './photoReferences';
import type { BodyInput } from './useBodyInput';

const TOOLS = [
  'heading',
  'bold',
  'bullets',
  'steps',
  'photo',
  'link',
  'note',
  'italic',
  'table',
] as const;
const TOOL_ICONS = {
  bullets: 'list',
  photo: 'image-outline',
  link: 'link',
  note: 'bulb-outline',
  table: 'grid-outline',
} as const;
const EMPHASIS_MARKERS = { bold: '**', italic: '_' };
const MAX_PHOTO_COUNT = limits.UpdateArticleRequest.imageKeys.maxItems;
const MIN_TOOL_WIDTH = 68;

type Tool = (typeof TOOLS)[number];

function ToolButton({ tool, onPress }: { tool: Tool; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // Half of the last visible button shows that the row scrolls.
  const size = { minWidth: width / (Math.floor(width / MIN_TOOL_WIDTH - 0.5) + 0.5) };
  const isLetter = tool === 'heading' || tool === 'bold' || tool === 'italic' || tool === 'steps';
  const label = t(`articles.toolbar.${tool}`);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tool, size]}
      pressedStyle={styles.pressed}
    >
      {isLetter ? (
        <AppText
          variant="titleMedium"
          allowFontScaling={false}
          style={tool === 'italic' && styles.italic}
        >
          {t(`articles.toolbar.symbols.${tool}`)}
        </AppText>
      ) : (
        <Icon name={TOOL_ICONS[tool]} size={22} />
      )}
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

type FormattingToolbarProps = { form: UseFormReturn<ArticleValues>; bodyInput: BodyInput };

export function FormattingToolbar({ form, bodyInput }: FormattingToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [linkLabel, setLinkLabel] = useState<string | null>(null);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const { applyEdit, getState } = bodyInput;

  function addPhoto([photo]: LocalFile[]): void {
    const photos = form.getValues('photos');
    if (photos.length >= MAX_PHOTO_COUNT) {
      showErrorToast(createRefusal('too_many', MAX_PHOTO_COUNT));
    } else if (photo) {
      form.setValue('photos', [...photos, photo]);
      const reference = toPhotoReference(photos.length);
      applyEdit((state) =>
        insertBlock(state, '![', t('articles.toolbar.samples.caption'), `](${reference})`),
      );
    }
  }

  function addTable(): void {
    const heading = t('articles.toolbar.samples.column');
    const cell = t('articles.toolbar.samples.cell');
    const row = `\n| ${cell} | ${cell} |`;
    applyEdit((state) =>
      insertBlock(state, '| ', heading, ` | ${heading} |\n| --- | --- |${row}${row}`),
    );
  }

  function applyTool(tool: Tool): void {
    switch (tool) {
      case 'bold':
      case 'italic':
        return applyEdit((state) =>
          toggleEmphasis(state, EMPHASIS_MARKERS[tool], t(`articles.toolbar.samples.${tool}`)),
        );
      case 'link':
        return setLinkLabel(getSelectedText(getState()));
      case 'photo':
        return setIsChoosingPhoto(true);
      case 'table':
        return addTable();
      default:
        return applyEdit((state) => toggleLineStyle(state, tool));
    }
  }

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={t('articles.toolbar.label')}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.toolbar}
      >
        {TOOLS.map((tool) => (
          <ToolButton key={tool} tool={tool} onPress={() => applyTool(tool)} />
        ))}
      </ScrollView>
      <PhotoSourceSheet
        visible={isChoosingPhoto}
        maxCount={1}
        onAdd={addPhoto}
        onClose={() => setIsChoosingPhoto(false)}
      />
      {linkLabel !== null && (
        <LinkDialog
          initialLabel={linkLabel}
          onInsert={(label, url) => applyEdit((state) => insertLink(state, label, url))}
          onClose={() => setLinkLabel(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  toolbar: { marginHorizontal: -sizes.gutter, marginTop: -spacing.xs },
  tool: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
  },
  pressed: { backgroundColor: tones.primary.tint },
  italic: { fontFamily: fonts.italic, paddingHorizontal: 2 },
}));
