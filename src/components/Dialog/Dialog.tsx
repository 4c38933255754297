import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, sizes, spacing, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Column, Row } from '../Layout/Layout';

export type DialogContent = {
  icon: IconName;
  /** "danger" also makes the confirm button red. */
  tone?: Tone;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
};

type DialogProps = PropsWithChildren<
  DialogContent & { loading?: boolean; onConfirm(): void; onCancel(): void }
>;

/** Visible while it is mounted. Its children can be form fields. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  loading,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          contentContainerStyle={[styles.scroller, safeArea]}
          keyboardShouldPersistTaps="handled"
        >
          <Column gap="lg" style={styles.dialog} onAccessibilityEscape={onCancel}>
            <Column gap="sm" align="center">
              <IconTile icon={icon} tone={tone} size={60} round />
              <AppText role="heading" variant="titleLarge" align="center">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="secondary" align="center">
                  {message}
                </AppText>
              )}
            </Column>
            {children}
            <Row style={styles.buttons}>
              <Button
                grow
                variant="outline"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
              <Button
                grow
                variant={tone === 'danger' ? 'danger' : 'primary'}
                label={confirmLabel}
                loading={loading}
                onPress={onConfirm}
              />
            </Row>
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scroller: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.gutter,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    padding: spacing.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  // When the buttons are stacked, the confirming one is on top.
  buttons: { flexWrap: 'wrap-reverse' },
}));
