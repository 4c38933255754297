import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Card, Column, ListRow } from '@/components';
import { BrandHeader } from '@/features/auth/BrandHeader';
import { useSignOut } from '@/features/auth/useSignOut';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { createStyles, sizes, spacing } from '@/theme';

export function NoMembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email } = useCurrentUser();
  const confirmSignOut = useSignOut();
  const safeArea = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <BrandHeader />
      <Column gap="lg" style={[styles.content, safeArea]}>
        <Column gap="xs">
          <AppText role="heading" variant="headline" align="center">
            {t('account.noMembership.title')}
          </AppText>
          <AppText color="secondary" align="center">
            {t('account.noMembership.message')}
          </AppText>
        </Column>
        <Button
          icon="ticket-outline"
          label={t('account.noMembership.enterCode')}
          onPress={() => router.push('/account/add-home')}
        />
        <Card>
          <ListRow
            icon="person"
            title={t('navigation.profile')}
            subtitle={t('account.noMembership.profileHint')}
            onPress={() => router.push('/account')}
          />
          <ListRow
            icon="log-out"
            title={t('auth.signOut')}
            subtitle={email}
            onPress={confirmSignOut}
          />
        </Card>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flexGrow: 1, backgroundColor: colors.page },
  content: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xxl },
}));
