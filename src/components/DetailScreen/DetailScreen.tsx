import {
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { RefreshControl, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { hasInvalidFields, type Submission } from '@/hooks/useSubmit';
import { createStyles, shadows, sizes, spacing } from '@/theme';

import { ErrorBanner } from '../Banner/Banner';
import { Button, type ButtonProps } from '../Button/Button';
import {
  DetailHeader,
  HeaderOverlap,
  OVERLAP_REFRESH_PROPS,
  type DetailHeaderProps,
} from '../DetailHeader/DetailHeader';
import { ErrorScrollerContext, useErrorScroller } from '../Field/errorScrolling';

type DetailScreenProps = PropsWithChildren<
  DetailHeaderProps & {
    /** Stays at the bottom, above the keyboard. */
    footer?: ReactNode;
    onRefresh?(): Promise<unknown>;
    scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  }
>;

/** A scrolling screen under a DetailHeader. Its first child overlaps the header, so make it a Card. */
export function DetailScreen({
  footer,
  onRefresh,
  scrollRef: callerScrollRef,
  children,
  ...headerProps
}: DetailScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = callerScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const errorScroller = useErrorScroller(scrollRef, contentRef);
  const refreshProps = usePullToRefresh(onRefresh);
  const bottomPadding = { paddingBottom: (footer ? 0 : insets.bottom) + spacing.xxl };

  return (
    <ErrorScrollerContext value={errorScroller}>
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
          <View ref={contentRef} collapsable={false} style={[styles.content, bottomPadding]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
        {Boolean(footer) && (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <BottomBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              {footer}
            </BottomBar>
          </KeyboardStickyView>
        )}
      </View>
    </ErrorScrollerContext>
  );
}

export function BottomBar(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const safeArea = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };
  return <View {...props} style={[useStyles().bottomBar, safeArea]} />;
}

/** A form's submit button, with the error of the last attempt above it. It reveals invalid fields. */
export function SubmitButton({
  submission,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { submission: Submission }): ReactElement {
  const errorScroller = useContext(ErrorScrollerContext);
  useEffect(() => {
    if (hasInvalidFields(submission.error)) {
      void errorScroller?.scrollToFirstError();
    }
  }, [errorScroller, submission.error]);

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
