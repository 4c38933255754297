import type { PropsWithChildren, ReactElement } from 'react';

import { AppText, Column, Row } from '@/components';
import { formatInstant, formatTime, formatTimeRange, getCalendarDate } from '@/i18n/formatters';
import { createStyles, radius, spacing } from '@/theme';

type AppointmentSummaryProps = PropsWithChildren<{
  startsAt: string;
  endsAt: string;
  timeZone: string;
}>;

/** The date, weekday and times of an appointment. `children` follow the times. */
export function AppointmentSummary({
  startsAt,
  endsAt,
  timeZone,
  children,
}: AppointmentSummaryProps): ReactElement {
  const styles = useStyles();
  const weekday = formatInstant(startsAt, { weekday: 'long', timeZone });
  const isSingleDay = getCalendarDate(startsAt, timeZone) === getCalendarDate(endsAt, timeZone);
  return (
    <Row gap="md" style={styles.panel}>
      <Column align="center" style={styles.date}>
        <AppText variant="captionStrong" color="accent">
          {formatInstant(startsAt, { month: 'short', timeZone }).toUpperCase()}
        </AppText>
        <AppText variant="titleLarge" color="accent">
          {formatInstant(startsAt, { day: 'numeric', timeZone })}
        </AppText>
      </Column>
      <Column fill>
        <Row wrap gap="xs" style={styles.times}>
          {isSingleDay && <AppText variant="title">{`${weekday},`}</AppText>}
          <AppText variant="title">
            {isSingleDay
              ? `${formatTime(startsAt, timeZone)}–${formatTime(endsAt, timeZone)}`
              : formatTimeRange(startsAt, endsAt, timeZone)}
          </AppText>
        </Row>
        {children}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  panel: { padding: spacing.md, borderRadius: radius.md, backgroundColor: tones.accent.tint },
  times: { rowGap: 0 },
  date: {
    minWidth: 52,
    paddingHorizontal: spacing.xs,
    paddingTop: 6,
    paddingBottom: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
}));
