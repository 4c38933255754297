import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Column, ErrorBanner, Row } from '@/components';
import { useCheckInvitation } from '@/hooks/queries/auth';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppSelector } from '@/redux/store';
import { createStyles, sizes, spacing } from '@/theme';

import { BrandHeader } from './BrandHeader';
import { CodeInput } from './CodeInput';
import { codeFormSchema, normalizeCode, type CodeForm } from './invitationCode';
import { ScanCodeButton } from './ScanCodeButton';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { code: linkedCode = '' } = useLocalSearchParams<{ code?: string }>();
  const isSessionExpired = useAppSelector((state) => state.session.expiredEmail !== null);
  const checkInvitation = useCheckInvitation();
  const safeArea = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };

  const form = useForm<CodeForm>({
    resolver: zodResolver(codeFormSchema),
    values: { code: normalizeCode(linkedCode) },
  });
  const { submit, isSubmitting, error } = useSubmit(form, async ({ code }) => {
    await checkInvitation(code);
    router.push({ pathname: '/create-account', params: { code } });
  });

  useEffect(() => {
    if (isSessionExpired && !linkedCode) {
      router.navigate('/sign-in');
    }
  }, [isSessionExpired, linkedCode]);

  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * sizes.control}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={styles.screen}
    >
      <BrandHeader />
      <Column gap="lg" style={[styles.form, safeArea]}>
        <Column>
          <AppText role="heading" variant="headline" align="center">
            {t('auth.joinTitle')}
          </AppText>
          <AppText color="secondary" align="center">
            {t('auth.joinMessage')}
          </AppText>
        </Column>
        <CodeInput
          control={form.control}
          name="code"
          label={t('auth.invitationCode')}
          onSubmit={submit}
        />
        {!form.formState.errors.code && <ErrorBanner error={error} />}
        <Column gap="md">
          <Button label={t('common.continue')} loading={isSubmitting} onPress={submit} />
          <ScanCodeButton
            onScan={(code) => {
              form.setValue('code', code);
              submit();
            }}
          />
        </Column>
        <Row gap="xs" justify="center" wrap>
          <AppText color="secondary">{t('auth.haveAccount')}</AppText>
          <Button
            compact
            variant="text"
            label={t('auth.signIn')}
            onPress={() => router.push('/sign-in')}
          />
        </Row>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flexGrow: 1, backgroundColor: colors.page },
  form: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xxl },
}));
