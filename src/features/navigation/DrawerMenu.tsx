import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  Avatar,
  Badge,
  Chevron,
  Column,
  Icon,
  Row,
  SectionHeader,
  Touchable,
  type IconName,
} from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { useUnreadCounts } from '@/hooks/queries/counts';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useActiveBuilding, useMemberBuildings } from '@/hooks/useMemberBuildings';
import { createStyles, radius, sizes, spacing } from '@/theme';

type MenuRowProps = { icon: IconName; label: string; count?: number; onPress(): void };

function MenuRow({ icon, label, count = 0, onPress }: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={useStyles().row}>
      <Icon name={icon} color="link" />
      <Column fill>
        <AppText variant="label">{label}</AppText>
      </Column>
      {count > 0 && <Badge tone="danger" label={String(count)} />}
      <Chevron />
    </Touchable>
  );
}

export function DrawerMenu({ onNavigate }: { onNavigate(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { displayName } = useCurrentUser();
  const { role } = useActiveBuilding();
  const isPropertyManager = useMemberBuildings().some((building) => building.isPropertyManager);
  const counts = useUnreadCounts();
  const confirmSignOut = useSignOut();

  const createOpener = (href: Href) => (): void => {
    onNavigate();
    router.push(href);
  };

  return (
    <Column fill>
      <Row gap="md" style={[styles.header, { paddingTop: insets.top + spacing.xxxl }]}>
        <Avatar name={displayName} size={60} onHeader />
        <Column fill>
          <AppText variant="titleLarge" color="onHeader" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText color="onHeader">{t(`common.roles.${role}`)}</AppText>
        </Column>
      </Row>
      <ScrollView
        contentContainerStyle={[styles.sections, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Column gap="sm">
          <SectionHeader title={t('navigation.myBuilding')} />
          <MenuRow
            icon="folder"
            label={t('navigation.documents')}
            onPress={createOpener('/documents')}
          />
          <MenuRow
            icon="call"
            label={t('navigation.contacts')}
            onPress={createOpener('/contacts')}
          />
        </Column>
        {isPropertyManager && (
          <Column gap="sm">
            <SectionHeader title={t('navigation.management')} />
            <MenuRow
              icon="business"
              label={t('navigation.buildings')}
              onPress={createOpener('/manage/buildings')}
            />
            <MenuRow
              icon="people"
              label={t('navigation.members')}
              onPress={createOpener('/manage/members')}
            />
            <MenuRow
              icon="ticket"
              label={t('navigation.invitations')}
              onPress={createOpener('/manage/invitations')}
            />
            <MenuRow
              icon="create"
              label={t('navigation.articles')}
              onPress={createOpener('/manage/articles')}
            />
            <MenuRow
              icon="flag"
              label={t('navigation.flags')}
              count={counts?.flags}
              onPress={createOpener('/manage/flags')}
            />
            <MenuRow
              icon="trash"
              label={t('navigation.deletionRequests')}
              count={counts?.deletionRequests}
              onPress={createOpener('/manage/deletion-requests')}
            />
          </Column>
        )}
        <Column gap="sm">
          <SectionHeader title={t('navigation.account')} />
          <MenuRow
            icon="person"
            label={t('navigation.profile')}
            onPress={createOpener('/account')}
          />
          <MenuRow icon="log-out" label={t('auth.signOut')} onPress={confirmSignOut} />
        </Column>
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  header: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xxl,
    borderBottomRightRadius: radius.header,
    backgroundColor: colors.header,
  },
  sections: { gap: spacing.lg, padding: sizes.gutter },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: tones.primary.tint,
  },
}));
