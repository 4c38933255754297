import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportStatus } from '@/api/types';
import { AppText, Column, Icon, Row } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { STATUS_SEQUENCE } from './statusRules';

export const MARKER_SIZE = 24;

export type TimelineEntry = { status: ReportStatus; caption: string; note?: string };

type StepState = 'done' | 'current' | 'upcoming' | 'rejected';

type Step = { status: ReportStatus; state: StepState };

function listSteps(currentStatus: ReportStatus, entries: TimelineEntry[]): Step[] {
  if (currentStatus === 'rejected') {
    const reachedStatuses = STATUS_SEQUENCE.filter(
      (status, index) => index === 0 || entries.some((entry) => entry.status === status),
    );
    return [
      ...reachedStatuses.map((status): Step => ({ status, state: 'done' })),
      { status: 'rejected', state: 'rejected' },
    ];
  }
  const currentIndex = STATUS_SEQUENCE.indexOf(currentStatus);
  return STATUS_SEQUENCE.map((status, index) => {
    if (index > currentIndex) {
      return { status, state: 'upcoming' };
    }
    return { status, state: index < currentIndex || status === 'resolved' ? 'done' : 'current' };
  });
}

function StepMarker({ state }: { state: StepState }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`reports.stepStates.${state}`)}
      style={[styles.marker, styles[state]]}
    >
      {state === 'done' && <Icon name="checkmark" size={16} color="onHeader" />}
      {state === 'rejected' && <Icon name="close" size={16} color="onPrimary" />}
    </View>
  );
}

type StatusTimelineProps = { status: ReportStatus; entries: TimelineEntry[] };

/** The steps that a report has taken and those still ahead. `entries` describe some of them. */
export function StatusTimeline({
  status: currentStatus,
  entries,
}: StatusTimelineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = listSteps(currentStatus, entries);

  return (
    <View role="list" aria-label={t('reports.history')}>
      {steps.map(({ status, state }, index) => {
        const entry = entries.find((candidate) => candidate.status === status);
        const nextStep = steps[index + 1];
        return (
          <Row key={status} role="listitem" gap="md" align="stretch">
            <Column align="center">
              <StepMarker state={state} />
              {nextStep && (
                <View style={[styles.line, nextStep.state !== 'upcoming' && styles.done]} />
              )}
            </Column>
            <Column fill style={[styles.text, nextStep && styles.spacedText]}>
              <AppText variant="label" color={state === 'upcoming' ? 'muted' : 'text'}>
                {t(`reports.statuses.${status}`)}
              </AppText>
              {entry && (
                <AppText variant="caption" color="muted">
                  {entry.caption}
                </AppText>
              )}
              {Boolean(entry?.note) && (
                <AppText selectable color="secondary">
                  {entry?.note}
                </AppText>
              )}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  done: { backgroundColor: tones.success.solid },
  current: { borderWidth: 7, borderColor: colors.primary },
  upcoming: { borderWidth: 2, borderColor: colors.fieldBorder },
  rejected: { backgroundColor: colors.secondary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { gap: 2, paddingTop: 2 },
  spacedText: { minHeight: MARKER_SIZE + spacing.lg, paddingBottom: spacing.md },
}));
