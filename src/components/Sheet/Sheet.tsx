import { BottomSheetModal, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/context/runtime';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';

export type SheetProps = { visible: boolean; title: string; onClose(): void };

// The library's own backdrop, background and handle have English accessibility labels.

function Backdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  const opacity = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }));
  return (
    <Animated.View aria-hidden style={[style, useStyles().backdrop, opacity]}>
      <Pressable tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => close()} />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet for pickers and menus. Text input belongs in a Dialog. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);
  const isPresentedRef = useRef(false);
  const padding = { paddingHorizontal: sizes.gutter, paddingBottom: insets.bottom + spacing.xl };

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
      isPresentedRef.current = true;
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      isPresentedRef.current = false;
      sheetRef.current?.dismiss();
    }
  }, [visible]);
  useEffect(
    () => (visible ? system.interceptBackButton(onClose) : undefined),
    [visible, system, onClose],
  );

  // A sheet is not a native window, so a screen reader would stay on the screen behind it.
  function focusTitle(snapIndex: number): void {
    if (snapIndex >= 0 && titleRef.current) {
      system.moveScreenReaderFocus(titleRef.current);
    }
  }

  function handleDismiss(): void {
    // After a close by the owner, another call could undo the state that it has set since.
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.xxxl}
      stackBehavior="push"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="sm"
          style={padding}
          onAccessibilityEscape={onClose}
        >
          <Row justify="space-between">
            <View ref={titleRef} accessible role="heading" style={useStyles().title}>
              <AppText variant="titleMedium">{title}</AppText>
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
}));
