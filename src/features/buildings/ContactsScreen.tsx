import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  DetailScreen,
  ListRow,
  OfflineBanner,
  QueryContent,
  SectionHeader,
} from '@/components';
import { useBuilding } from '@/hooks/queries/buildings';
import { useActiveBuilding } from '@/hooks/useMemberBuildings';

import { ContactRows } from './ContactRows';
import { EmergencyContacts } from './EmergencyContacts';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, name, isPropertyManager } = useActiveBuilding();
  const query = useBuilding(id);
  const officeContacts = query.data?.contacts.filter(({ kind }) => kind === 'office') ?? [];
  const openEditor = (): void => router.push(`/manage/buildings/${id}/edit`);

  return (
    <DetailScreen
      title={t('buildings.contacts.title')}
      subtitle={name}
      action={
        isPropertyManager && {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: openEditor,
        }
      }
      onRefresh={query.refetch}
    >
      <EmergencyContacts buildingId={id} />
      <QueryContent query={query}>
        {({ houseRules }) => (
          <>
            <OfflineBanner />
            <SectionHeader title={t('buildings.contacts.office')} />
            <Card gap="lg">
              <ContactRows contacts={officeContacts} />
              {officeContacts.length === 0 && (
                <ListRow
                  icon={isPropertyManager ? 'create' : 'chatbubbles'}
                  title={t('buildings.contacts.emptyTitle')}
                  subtitle={t(
                    isPropertyManager
                      ? 'buildings.contacts.emptyForManager'
                      : 'buildings.contacts.emptyMessage',
                  )}
                  onPress={
                    isPropertyManager ? openEditor : (): void => router.push('/conversations/new')
                  }
                />
              )}
            </Card>
            {houseRules !== '' && (
              <>
                <SectionHeader title={t('buildings.form.houseRules')} />
                <Card>
                  <AppText selectable>{houseRules}</AppText>
                </Card>
              </>
            )}
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
