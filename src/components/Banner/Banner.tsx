import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError } from '@/i18n/errorMessages';
import { radius, sizes, spacing, useTheme, type Tone } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Chevron, Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';

type BannerProps = {
  icon: IconName;
  tone?: Tone;
  message: string;
  detail?: string;
  onPress?(): void;
};

export function Banner({
  icon,
  tone = 'primary',
  message,
  detail,
  onPress,
}: BannerProps): ReactElement {
  const bannerStyle = [styles.banner, { backgroundColor: useTheme().tones[tone].tint }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Column fill>
        <AppText variant="label" color={tone}>
          {message}
        </AppText>
        {Boolean(detail) && <AppText color={tone}>{detail}</AppText>}
      </Column>
      {onPress && <Chevron color={tone} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
}

/** Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }): ReactElement | null {
  const message = error ? describeError(error) : null;
  useAnnouncement(message);
  return message === null ? null : <Banner icon="alert-circle" tone="danger" message={message} />;
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner icon="cloud-offline-outline" tone="warning" message={message ?? t('common.offline')} />
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
  },
});
