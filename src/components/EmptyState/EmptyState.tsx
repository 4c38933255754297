import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getFailure, isAccessDenied } from '@/api/errors';
import { describeError } from '@/i18n/errorMessages';
import { brandColors, createStyles, radius, shadows, spacing, useTheme } from '@/theme';

import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Column } from '../Layout/Layout';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** For a position below other content: less padding, and no illustration on a short screen. */
  compact?: boolean;
};

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 800;
// Of the window height. It also clears the overlap of a detail header.
const TOP_PADDING_RATIO = 0.085;

function HouseIllustration({ icon }: { icon: IconName }): ReactElement {
  const { tones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={168} height={124} viewBox="0 0 168 124">
        <Circle cx={84} cy={62} r={60} fill={tones.primary.tint} />
        <Rect x={54} y={32} width={60} height={76} fill={brandColors.bluePale} />
        <Path d="M49 33l7-11h56l7 11z" fill={brandColors.blueDeep} />
        <Path
          d="M63 42h10v13H63zM95 42h10v13H95zM63 62h10v13H63zM79 62h10v13H79z"
          fill={brandColors.window}
        />
        <Path d="M79 42h10v13H79zM95 62h10v13H95z" fill={brandColors.yellow} />
        <Path d="M75 108V92a9 9 0 0 1 18 0v16z" fill={brandColors.blueDark} />
        <Circle cx={47} cy={97} r={12} fill={brandColors.green} />
        <Rect x={22} y={106} width={124} height={5} rx={2.5} fill={brandColors.blueLight} />
      </Svg>
      <Column align="center" justify="center" style={useStyles().iconCircle}>
        <Icon name={icon} size={24} color="link" />
      </Column>
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  compact,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const isShortScreen = height < MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const topPadding = {
    paddingTop: compact ? spacing.xxxl : Math.round(height * TOP_PADDING_RATIO),
  };
  return (
    <Column gap="md" align="center" style={[useStyles().container, topPadding]}>
      {!(compact && isShortScreen) && <HouseIllustration icon={icon} />}
      <Column gap="xs">
        <AppText role="heading" variant="titleMedium" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button variant="outline" {...action} />}
    </Column>
  );
}

type ErrorStateProps = {
  error: unknown;
  onRetry(): void;
  /** Explains a 403 or 404 in the words of the screen. */
  unavailableMessage?: string;
};

export function ErrorState({ error, onRetry, unavailableMessage }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  if (isAccessDenied(error)) {
    return (
      <EmptyState
        icon="eye-off"
        title={t('common.unavailableTitle')}
        message={unavailableMessage ?? describeError(error)}
      />
    );
  }
  return (
    <EmptyState
      icon={getFailure(error).reason === 'network' ? 'cloud-offline' : 'alert-circle'}
      title={t('common.loadFailedTitle')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  iconCircle: {
    position: 'absolute',
    top: 8,
    right: 4,
    width: 48,
    height: 48,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
