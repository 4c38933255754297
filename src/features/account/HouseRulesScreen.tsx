import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailScreen, OfflineBanner, QueryContent, SelectField } from '@/components';
import { RulesAndTerms } from '@/features/auth/RulesAndTerms';
import { useBuilding } from '@/hooks/queries/buildings';
import {
  useActiveBuilding,
  useMemberBuilding,
  useMemberBuildings,
} from '@/hooks/useMemberBuildings';

function BuildingRules(): ReactElement {
  const { t } = useTranslation();
  const buildings = useMemberBuildings();
  const activeBuilding = useActiveBuilding();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const building = useMemberBuilding(selectedId) ?? activeBuilding;
  const query = useBuilding(building.id);

  return (
    <DetailScreen title={t('auth.houseRules')} subtitle={building.name} onRefresh={query.refetch}>
      <OfflineBanner />
      {buildings.length > 1 && (
        <Card>
          <SelectField
            searchPlaceholder={t('common.searchBuildings')}
            label={t('account.building')}
            options={buildings.map(({ id, name }) => ({ value: id, label: name }))}
            value={building.id}
            onChange={setSelectedId}
          />
        </Card>
      )}
      <QueryContent query={query}>
        {({ houseRules }) => (
          <Card>
            <RulesAndTerms houseRules={houseRules} />
          </Card>
        )}
      </QueryContent>
    </DetailScreen>
  );
}

export function HouseRulesScreen(): ReactElement {
  return useMemberBuildings().length > 0 ? <BuildingRules /> : <Redirect href="/" />;
}
