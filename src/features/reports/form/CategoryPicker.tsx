import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reportCategoryValues } from '@/api/generated/schema';
import type { ReportCategory } from '@/api/types';
import { AppText, Card, FieldError, Icon, Row, SectionHeader, Touchable } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { CATEGORY_ICONS } from '../appearance';

type CategoryPickerProps = {
  value: ReportCategory | null;
  error?: string;
  onChange(category: ReportCategory): void;
};

export function CategoryPicker({ value, error, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <SectionHeader title={t('reports.form.category')} />
      <Row
        role="radiogroup"
        aria-label={t('reports.form.category')}
        wrap
        align="stretch"
        style={styles.grid}
      >
        {reportCategoryValues.map((category) => {
          const isSelected = category === value;
          const color = isSelected ? 'primary' : 'text';
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <Icon
                name={isSelected ? CATEGORY_ICONS[category] : `${CATEGORY_ICONS[category]}-outline`}
                size={22}
                color={color}
              />
              <AppText variant="captionStrong" color={color} align="center">
                {t(`reports.categories.${category}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <FieldError error={error} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  grid: { gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 70,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
}));
