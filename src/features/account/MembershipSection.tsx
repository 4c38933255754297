import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { isStaffRole } from '@/hooks/useMemberBuildings';
import { joinCaption } from '@/i18n/formatters';

import { ProfileSection } from './ProfileSection';

// A property manager can have hundreds of memberships.
const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 20;

export function MembershipSection(): ReactElement {
  const { t } = useTranslation();
  const { memberships } = useCurrentUser();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasMembership = memberships.length > 0;

  return (
    <ProfileSection title={t('common.yourBuildings')}>
      {memberships.slice(0, rowCount).map(({ id, buildingName, unitLabel, role }) => (
        <ListRow
          key={id}
          icon={isStaffRole(role) ? 'business' : 'home'}
          title={buildingName}
          subtitle={joinCaption(t(`common.roles.${role}`), unitLabel)}
        />
      ))}
      {memberships.length > rowCount && (
        <Button
          compact
          variant="text"
          label={t('account.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
      <ListRow
        icon="add"
        title={t(hasMembership ? 'account.addHome.title' : 'account.noMembership.enterCode')}
        subtitle={t('account.addHome.hint')}
        onPress={() => router.push('/account/add-home')}
      />
      {hasMembership && (
        <ListRow
          icon="document-text"
          title={t('auth.houseRules')}
          subtitle={t('account.houseRulesHint')}
          onPress={() => router.push('/account/house-rules')}
        />
      )}
    </ProfileSection>
  );
}
