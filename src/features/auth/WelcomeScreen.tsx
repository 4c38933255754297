import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Column, ErrorBanner, Logo, Row, StreetIllustration } from '@/components';
import { useCheckInvitation } from '@/hooks/queries/auth';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppSelector } from '@/redux/store';
import { brandColors, createStyles, radius, sizes, spacing } from '@/theme';

import { CodeInput } from './CodeInput';
import { codeFormSchema, normalizeCode, type CodeForm } from './invitationCode';
import { ScanCodeButton } from './ScanCodeButton';

const REGULAR_HEADER = { streetHeightRatio: 0.21, logoSize: 64, verticalPadding: spacing.xxl };
/** Keeps the sign-in link visible without scrolling in a window below SHORT_WINDOW_HEIGHT. */
const COMPACT_HEADER = { streetHeightRatio: 0.15, logoSize: 48, verticalPadding: spacing.md };
const SHORT_WINDOW_HEIGHT = 780;

function WelcomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { streetHeightRatio, logoSize, verticalPadding } =
    height < SHORT_WINDOW_HEIGHT ? COMPACT_HEADER : REGULAR_HEADER;
  const streetHeight = Math.round(height * streetHeightRatio);
  const padding = {
    paddingTop: useSafeAreaInsets().top + verticalPadding,
    paddingBottom: streetHeight + verticalPadding,
  };
  return (
    <Column align="center" justify="center" style={[useStyles().header, padding]}>
      <StreetIllustration streetHeight={streetHeight} />
      <Column align="center">
        <Logo size={logoSize} />
        <AppText variant="display" color="onHeader">
          Foyer
        </AppText>
        <AppText color="onHeader" align="center">
          {t('auth.tagline')}
        </AppText>
      </Column>
    </Column>
  );
}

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
      <WelcomeHeader />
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
  header: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: sizes.gutter,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: brandColors.navy,
  },
  form: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xxl },
}));
