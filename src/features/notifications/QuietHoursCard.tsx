import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuietHours } from '@/api/types';
import { Card, Column, DateTimeField, Row, SwitchRow } from '@/components';

type QuietHoursCardProps = { value: QuietHours; onChange(value: QuietHours): void };

// The picker edits instants. A time of day is one on an arbitrary date in UTC, which has no DST.
const toInstant = (timeOfDay: string): string => `2000-01-01T${timeOfDay}:00Z`;
const toTimeOfDay = (instant: string): string => instant.slice(11, 16);

export function QuietHoursCard({ value, onChange }: QuietHoursCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchRow
        icon="moon"
        tone="accent"
        title={t('notifications.quietHours.title')}
        subtitle={t('notifications.quietHours.hint')}
        value={value.enabled}
        onChange={(enabled) => onChange({ ...value, enabled })}
      />
      {value.enabled && (
        <Row gap="md">
          {(['start', 'end'] as const).map((boundary) => (
            <Column key={boundary} fill>
              <DateTimeField
                label={t(`notifications.quietHours.${boundary}`)}
                modes={['time']}
                timeZone="UTC"
                value={toInstant(value[boundary])}
                onChange={(instant) => onChange({ ...value, [boundary]: toTimeOfDay(instant) })}
              />
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
