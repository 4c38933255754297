import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { RefreshControl, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Submission } from '@/hooks/useSubmit';
import { createStyles, shadows, sizes, spacing } from '@/theme';

import { ErrorBanner } from '../Banner/Banner';
import { Button, type ButtonProps } from '../Button/Button';
import {
  DetailHeader,
  HeaderOverlap,
  OVERLAP_REFRESH_PROPS,
  type DetailHeaderProps,
} from '../DetailHeader/DetailHeader';

type DetailScreenProps = PropsWithChildren<
  DetailHeaderProps & {
    /** Stays at the bottom, above the keyboard. */
    footer?: ReactNode;
    onRefresh?(): Promise<unknown>;
    scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  }
>;

/** A scrolling screen under a DetailHeader. Its first child overlaps the header, so make it a Card. */
export function DetailScreen({
  footer,
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}: DetailScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);
  const bottomPadding = { paddingBottom: (footer ? 0 : insets.bottom) + spacing.xxl };

  return (
    <View style={styles.screen}>
      <DetailHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && <RefreshControl {...refreshProps} {...OVERLAP_REFRESH_PROPS} />
        }
      >
        <HeaderOverlap />
        <View style={[styles.content, bottomPadding]}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

export function BottomBar(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const safeArea = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };
  return <View {...props} style={[useStyles().bottomBar, safeArea]} />;
}

/** A form's submit button, with the error of the last attempt above it. */
export function SubmitButton({
  submission,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { submission: Submission }): ReactElement {
  return (
    <>
      <ErrorBanner error={submission.error} />
      <Button {...buttonProps} loading={submission.isSubmitting} onPress={submission.submit} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { gap: sizes.cardGap, paddingHorizontal: sizes.gutter },
  bottomBar: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
}));
