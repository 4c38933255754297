import BottomSheet, { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/context/runtime';
import { createStyles, radius, sizes, spacing } from '@/theme';

import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { SearchField, type SearchFieldProps } from '../SearchField/SearchField';
import { useRegisterSheet } from './SheetProvider';

export type SheetProps = {
  visible: boolean;
  title: string;
  /** Adds a search field. The sheet then has the full height, so its results stay above the keyboard. */
  search?: SearchFieldProps;
  onClose(): void;
};

const FULL_HEIGHT_PROPS = { enableDynamicSizing: false, snapPoints: ['100%'] };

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

function OpenSheet({
  title,
  search,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<View>(null);
  const keyboardHeight = useKeyboardState(({ height }) => (search ? height : 0));
  const padding = {
    paddingHorizontal: sizes.gutter,
    paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.xl,
  };

  useRegisterSheet();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => system.interceptBackButton(onClose), [system, onClose]);

  function focusTitle(snapIndex: number): void {
    if (snapIndex >= 0 && titleRef.current) {
      system.moveScreenReaderFocus(titleRef.current);
    }
  }

  return (
    <BottomSheet
      {...(search && FULL_HEIGHT_PROPS)}
      enablePanDownToClose
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.xxxl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={focusTitle}
      onClose={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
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
          {search && <SearchField {...search} />}
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** The portal is above every screen, also above one that a push or a link opens meanwhile. */
function FocusedPortal({ children }: PropsWithChildren): ReactElement | null {
  return useIsFocused() ? <Portal>{children}</Portal> : null;
}

/**
 * A bottom sheet for pickers and menus. A form belongs in a Dialog. It unmounts to close, because
 * BottomSheetModal can stay on screen when it is dismissed while it is still opening.
 */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactElement | null {
  return props.visible ? (
    <FocusedPortal>
      <OpenSheet {...props} />
    </FocusedPortal>
  ) : null;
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
