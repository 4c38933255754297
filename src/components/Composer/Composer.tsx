import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { useDraftForm } from '@/hooks/useDraftForm';
import { localFileSchema } from '@/hooks/useFormFiles';
import { useSubmit } from '@/hooks/useSubmit';
import type { LocalFile } from '@/services/localFiles';
import { createStyles, fonts, radius, spacing, useTheme } from '@/theme';
import { createTextSchema } from '@/utils/validation';

import { FieldError } from '../Field/Field';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { RemovablePhotos } from '../PhotoField/PhotoField';
import { PhotoSourceSheet } from '../PhotoField/PhotoSourceSheet';

const CONTROL_SIZE = 48;
const LINE_HEIGHT = 20;

export type ComposedMessage = { clientId: string; text: string; photos: LocalFile[] };

type ComposerProps = {
  draftKey: string;
  placeholder: string;
  limits: { text: { maxLength: number }; photoKeys: { maxItems: number } };
  /** Puts the message into the outbox. */
  onSend(message: ComposedMessage): Promise<void>;
  onTyping?(): void;
};

/** The send box of a chat or a comment thread. It keeps its text and photos as a draft. */
export function Composer({
  draftKey,
  placeholder,
  limits,
  onSend,
  onTyping,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const { form, clearDraft } = useDraftForm<ComposedMessage>({
    key: draftKey,
    schema: z.object({
      clientId: z.string(),
      text: createTextSchema(limits.text),
      photos: z.array(localFileSchema),
    }),
    createDefaults: () => ({ clientId: randomUUID(), text: '', photos: [] }),
  });
  const { field: text, fieldState } = useController({ control: form.control, name: 'text' });
  const { field: photos } = useController({ control: form.control, name: 'photos' });
  const { submit } = useSubmit(form, (message) => {
    const enqueued = onSend(message);
    // Cleared without waiting, so that what the user types next is not erased.
    clearDraft();
    return enqueued;
  });
  // Not numberOfLines: once that prop is removed, Android clips the input to one line.
  const singleLineSize = {
    height: CONTROL_SIZE + LINE_HEIGHT * (useWindowDimensions().fontScale - 1),
  };
  const remainingPhotoCount = limits.photoKeys.maxItems - photos.value.length;

  return (
    <Column gap="sm">
      {photos.value.length > 0 && (
        <Row wrap>
          <RemovablePhotos photos={photos.value} onChange={photos.onChange} />
        </Row>
      )}
      <FieldError error={fieldState.error?.message} />
      <Row gap="xs" align="flex-end">
        <IconButton
          icon="camera-outline"
          label={t('common.addPhoto')}
          disabled={remainingPhotoCount === 0}
          onPress={() => setIsChoosingPhoto(true)}
          style={styles.photoButton}
        />
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          value={text.value}
          onChangeText={(value) => {
            text.onChange(value);
            onTyping?.();
          }}
          style={[styles.input, text.value === '' && singleLineSize]}
        />
        <IconButton
          icon="send"
          label={t('common.send')}
          color="onPrimary"
          disabled={text.value.trim() === '' && photos.value.length === 0}
          onPress={submit}
          style={styles.sendButton}
        />
      </Row>
      <PhotoSourceSheet
        visible={isChoosingPhoto}
        maxCount={remainingPhotoCount}
        onAdd={(added) => photos.onChange([...photos.value, ...added])}
        onClose={() => setIsChoosingPhoto(false)}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  photoButton: { height: CONTROL_SIZE, marginLeft: -spacing.sm },
  input: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
    fontFamily: fonts.regular,
    fontSize: 15,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
  },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    marginLeft: spacing.xs,
    paddingLeft: 3,
    backgroundColor: colors.primary,
  },
}));
