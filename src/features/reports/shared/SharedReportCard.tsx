import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Chevron, Column, IconTile, Touchable } from '@/components';
import { joinCaption } from '@/i18n/formatters';
import { sizes, spacing } from '@/theme';

import { CATEGORY_ICONS, STATUS_APPEARANCES } from '../appearance';
import { formatRepairDate } from './repairDate';
import { SubscriptionControl, type SubscriptionControlProps } from './SubscriptionControl';

export function SharedReportCard({ report, onSubscribe }: SubscriptionControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Touchable onPress={() => router.push(`/shared-reports/${report.id}`)} style={styles.summary}>
        <IconTile
          icon={CATEGORY_ICONS[report.category]}
          tone={STATUS_APPEARANCES[report.status].tone}
          size={sizes.touchTarget}
        />
        <Column fill>
          <AppText variant="title">{report.title}</AppText>
          <AppText variant="caption" color="muted">
            {joinCaption(t(`reports.statuses.${report.status}`), formatRepairDate(report))}
          </AppText>
        </Column>
        <Chevron />
      </Touchable>
      <View style={styles.subscription}>
        <SubscriptionControl report={report} onSubscribe={onSubscribe} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  subscription: { marginLeft: sizes.touchTarget + spacing.md },
});
