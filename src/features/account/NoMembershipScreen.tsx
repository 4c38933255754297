import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Card, Column, ListRow, Logo, StreetIllustration } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { brandColors, createStyles, radius, sizes, spacing } from '@/theme';

const STREET_HEIGHT = 150;

export function NoMembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { email } = useCurrentUser();
  const confirmSignOut = useSignOut();
  const headerInset = { paddingTop: insets.top + spacing.lg };
  const safeArea = { paddingBottom: insets.bottom + spacing.xxl };

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <Column align="center" justify="center" style={[styles.header, headerInset]}>
        <StreetIllustration streetHeight={STREET_HEIGHT} />
        <Column>
          <Logo size={64} />
        </Column>
      </Column>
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
  header: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingBottom: STREET_HEIGHT + spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: brandColors.navy,
  },
  content: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xxl },
}));
