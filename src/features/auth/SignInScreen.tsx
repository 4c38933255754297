import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { createSession } from '@/api/services/auth';
import {
  Banner,
  Button,
  Card,
  DetailScreen,
  EMAIL_INPUT_PROPS,
  FormTextField,
  ListRow,
  SubmitButton,
} from '@/components';
import { useRuntime } from '@/context/runtime';
import { signIn } from '@/context/session';
import { useSubmit } from '@/hooks/useSubmit';
import { useAppSelector } from '@/redux/store';
import { createTextSchema, emailSchema } from '@/utils/validation';

import { FormIntroduction } from './FormIntroduction';

const signInSchema = z.object({
  email: emailSchema,
  password: createTextSchema(limits.LoginRequest.password, z.string()),
});

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email } = useLocalSearchParams<{ email?: string }>();
  const expiredEmail = useAppSelector((state) => state.session.expiredEmail);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: email ?? expiredEmail ?? '', password: '' },
  });
  const submission = useSubmit(form, async (values) =>
    signIn(runtime, await createSession(values)),
  );

  return (
    <DetailScreen
      title={t('auth.signIn')}
      footer={<SubmitButton label={t('auth.signIn')} submission={submission} />}
    >
      <Card gap="lg">
        <FormIntroduction
          icon="person"
          title={t('auth.welcomeBack')}
          message={t('auth.signInMessage')}
        />
        {expiredEmail !== null && (
          <Banner icon="time-outline" tone="warning" message={t('auth.sessionExpired')} />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.password')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
        <Button
          compact
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() =>
            router.push({
              pathname: '/forgot-password',
              params: { email: form.getValues('email') },
            })
          }
        />
      </Card>
      <Card>
        <ListRow
          icon="ticket"
          title={t('auth.newHere')}
          subtitle={t('auth.newHereHint')}
          onPress={() => router.dismissTo('/welcome')}
        />
      </Card>
    </DetailScreen>
  );
}
