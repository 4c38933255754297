import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedBuilding, ImportError, ImportResult } from '@/api/types';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  ListRow,
  Row,
  SectionHeader,
  StatTile,
  StatTileRow,
} from '@/components';
import { describeFailure } from '@/i18n/errorMessages';
import { joinCaption } from '@/i18n/formatters';

import { IMPORT_COLUMNS } from './ImportInstructions';

const PAGE_SIZE = 20;

export function ImportErrors({ errors }: { errors: ImportError[] }): ReactElement {
  const { t } = useTranslation();

  // A column that the file lacks has no title, so the server sends the field's name.
  function getColumnTitle({ column }: ImportError): string {
    const field = IMPORT_COLUMNS.find((name) => name === column);
    return field ? t(`buildings.import.columns.${field}`) : column;
  }

  return (
    <>
      <Banner
        icon="alert-circle"
        tone="danger"
        message={t('buildings.import.errorsTitle')}
        detail={t('buildings.import.errorsMessage')}
      />
      <Card>
        {errors.map((error, index) => (
          <ListRow
            key={index}
            title={t('buildings.import.position', {
              row: error.row,
              column: getColumnTitle(error),
            })}
            subtitle={describeFailure(error)}
          />
        ))}
      </Card>
    </>
  );
}

export function ImportTotals({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatTileRow>
      <StatTile
        icon="business-outline"
        tone="primary"
        label={t('buildings.import.newBuildings')}
        value={t('common.countOfTotal', {
          number: result.newBuildingCount,
          total: result.buildingCount,
        })}
      />
      <StatTile
        icon="home-outline"
        tone="success"
        label={t('buildings.import.newUnits')}
        value={t('common.countOfTotal', { number: result.newUnitCount, total: result.unitCount })}
      />
    </StatTileRow>
  );
}

export function ImportedBuildings({ buildings }: { buildings: ImportedBuilding[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <SectionHeader title={t('buildings.import.preview')} />
      {buildings
        .slice(0, visibleCount)
        .map(({ name, street, isNew, unitCount, newUnitCount, sampleUnitLabels }, index) => (
          <Card key={index} gap="sm">
            <ListRow icon="business" title={name} subtitle={street} />
            <Row wrap gap="xs">
              <Badge
                tone={isNew ? 'primary' : 'neutral'}
                label={t(isNew ? 'buildings.form.newTitle' : 'buildings.import.existing')}
              />
              <Badge
                tone={newUnitCount > 0 ? 'success' : 'neutral'}
                label={t('buildings.import.newUnitCount', { count: newUnitCount })}
              />
            </Row>
            <AppText variant="caption" color="secondary">
              {joinCaption(...sampleUnitLabels, unitCount > sampleUnitLabels.length && '…')}
            </AppText>
          </Card>
        ))}
      {buildings.length > visibleCount && (
        <Button
          variant="outline"
          label={t('buildings.import.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
