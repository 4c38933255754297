import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/types';
import {
  AppText,
  Button,
  Card,
  ErrorBanner,
  goBack,
  Row,
  SectionHeader,
  useConfirmedAction,
} from '@/components';
import { useRemoveMember } from '@/hooks/queries/members';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { MoveOutButton } from '../units/MoveOutButton';

/** The actions that end a membership. */
export function MemberActions({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { id, userId, role, displayName, occupancyId, unitLabel = '' } = member;
  const removeMember = useRemoveMember();
  const removal = useConfirmedAction();
  const isOwnManagerRole = useCurrentUser().id === userId && role === 'property_manager';
  const group = occupancyId ? 'occupant' : 'staff';

  const confirmRemoval = (): Promise<void> =>
    removal.confirmAndRun({
      icon: 'person-remove',
      title: t('buildings.members.removeTitle', { name: displayName }),
      message: t(
        isOwnManagerRole
          ? 'buildings.members.removeSelfMessage'
          : `buildings.members.${group}.removeMessage`,
      ),
      confirmLabel: t('buildings.members.confirmRemove'),
      successMessage: t('buildings.members.removed'),
      run: () => removeMember(id).then(() => (isOwnManagerRole ? router.dismissTo('/') : goBack())),
    });

  return (
    <Card>
      <SectionHeader title={t('buildings.members.endAccess')} />
      <AppText color="secondary">{t(`buildings.members.${group}.endAccessHint`)}</AppText>
      <ErrorBanner error={removal.error} />
      <Row wrap>
        {occupancyId !== undefined && (
          <MoveOutButton
            occupancyId={occupancyId}
            role={role === 'owner' ? role : 'resident'}
            unitLabel={unitLabel}
            onRecorded={goBack}
          />
        )}
        <Button
          compact
          grow
          variant="dangerOutline"
          icon="person-remove-outline"
          label={t('buildings.members.remove')}
          loading={removal.isPending}
          onPress={confirmRemoval}
        />
      </Row>
    </Card>
  );
}
