import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { registerUser } from '@/api/services/auth';
import {
  Banner,
  ChoiceRow,
  Column,
  DetailScreen,
  EMAIL_INPUT_PROPS,
  FieldError,
  FormTextField,
  QueryContent,
  Sheet,
  SubmitButton,
} from '@/components';
import { useRuntime } from '@/context/runtime';
import { signIn } from '@/context/session';
import { useInvitationPreview } from '@/hooks/queries/auth';
import { useLocale } from '@/hooks/useLocale';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema, emailSchema } from '@/utils/validation';

import { InvitationCard } from './InvitationCard';
import { RulesAndTerms } from './RulesAndTerms';

const accountSchema = z.object({
  displayName: createTextSchema(limits.RegisterRequest.displayName),
  email: emailSchema,
  password: createTextSchema(limits.RegisterRequest.password, z.string()),
  acceptedHouseRules: z.boolean().refine(Boolean, 'consent_required'),
});

export function CreateAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const locale = useLocale();
  const { code } = useLocalSearchParams<{ code: string }>();
  const previewQuery = useInvitationPreview(code);
  const [isReadingRules, setIsReadingRules] = useState(false);

  const form = useForm({
    resolver: zodResolver(accountSchema),
    defaultValues: { displayName: '', email: '', password: '', acceptedHouseRules: false },
  });
  const consent = useController({ control: form.control, name: 'acceptedHouseRules' });
  const submission = useSubmit(form, async (values) =>
    signIn(runtime, await registerUser({ ...values, code, locale })),
  );

  return (
    <DetailScreen
      title={t('auth.createAccount')}
      footer={
        previewQuery.data && (
          <SubmitButton label={t('auth.createAccount')} submission={submission} />
        )
      }
    >
      <QueryContent query={previewQuery}>
        {(invitation) => (
          <>
            <InvitationCard invitation={invitation} />
            <FormTextField
              control={form.control}
              name="displayName"
              label={t('auth.displayName')}
              hint={t('auth.displayNameHint')}
              autoComplete="name"
              autoCapitalize="words"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('email')}
            />
            <FormTextField
              control={form.control}
              name="email"
              label={t('auth.email')}
              {...EMAIL_INPUT_PROPS}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            {form.formState.errors.email?.message === 'email_taken' && (
              <Banner
                icon="log-in-outline"
                message={t('auth.signInInstead')}
                detail={t('auth.signInInsteadHint')}
                onPress={() =>
                  router.push({ pathname: '/sign-in', params: { email: form.getValues('email') } })
                }
              />
            )}
            <FormTextField
              control={form.control}
              name="password"
              label={t('auth.password')}
              hint={t('auth.passwordHint', { limit: limits.RegisterRequest.password.minLength })}
              secureTextEntry
              autoComplete="new-password"
              enterKeyHint="done"
            />
            <Banner
              icon="document-text-outline"
              message={t('auth.readRules')}
              onPress={() => setIsReadingRules(true)}
            />
            <Column>
              <ChoiceRow
                role="checkbox"
                title={t('auth.acceptRules')}
                value={consent.field.value}
                onChange={consent.field.onChange}
              />
              <FieldError error={consent.fieldState.error?.message} />
            </Column>
            <Sheet
              visible={isReadingRules}
              title={invitation.buildingName}
              onClose={() => setIsReadingRules(false)}
            >
              <RulesAndTerms houseRules={invitation.houseRules} />
            </Sheet>
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
