import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import {
  COMPACT_FONT_SCALE,
  createStyles,
  fonts,
  radius,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '@/theme';

import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Layout/Layout';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

export type SearchFieldProps = {
  placeholder: string;
  /** Receives the trimmed text after a pause in typing, so the list does not render per key. */
  onSearch(text: string): void;
  /** The caller's first search text. It is not passed to `onSearch`. */
  initialText?: string;
  autoFocus?: boolean;
};

export function SearchField({
  placeholder,
  onSearch,
  initialText = '',
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [text, setText] = useState(initialText);
  const searchAfterDelay = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function changeText(newText: string): void {
    setText(newText);
    searchAfterDelay(newText.trim());
  }

  return (
    <Row style={styles.field}>
      <Icon name="search-outline" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="muted"
          onPress={() => changeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    // The shadow is invisible in the dark scheme.
    borderColor: scheme === 'dark' ? colors.fieldBorder : colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.control - 2,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
