import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastType } from '@/hooks/toast';
import { shadows, spacing, type Tone } from '@/theme';

import { Card } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';

const APPEARANCES: Record<ToastType, { icon: IconName; tone: Tone }> = {
  success: { icon: 'checkmark-circle', tone: 'success' },
  error: { icon: 'alert-circle', tone: 'danger' },
  notification: { icon: 'notifications', tone: 'primary' },
};

const TOAST_CONFIG: ToastConfig = mapValues(
  APPEARANCES,
  (appearance) =>
    function renderToast({
      text1 = '',
      text2,
      isVisible,
      onPress,
    }: ToastConfigParams<unknown>): ReactElement | null {
      // The library only moves a hidden toast off screen, where a screen reader would still find it.
      return isVisible ? (
        <Card onPress={onPress} style={styles.toast}>
          <ListRow {...appearance} title={text1} subtitle={text2} />
        </Card>
      ) : null;
    },
);

// Keeps the back button and the other controls of a header reachable.
const HEADER_ROW_HEIGHT = 64;

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + HEADER_ROW_HEIGHT} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', padding: spacing.sm, boxShadow: shadows.raised },
});
