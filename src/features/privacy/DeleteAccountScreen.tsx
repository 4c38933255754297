import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { requestDeletion } from '@/api/services/privacy';
import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  DetailScreen,
  FormDialog,
  FormTextField,
} from '@/components';
import { useRuntime } from '@/context/runtime';
import { signOut } from '@/context/session';
import { showToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMemberBuildings } from '@/hooks/useMemberBuildings';
import { useSubmit } from '@/hooks/useSubmit';
import { createTextSchema } from '@/utils/validation';

import { DataExportRow } from './DataExportRow';
import { TopicRow } from './TopicRow';

const CONSEQUENCES = [
  { key: 'immediate', icon: 'log-out', tone: 'warning' },
  { key: 'erased', icon: 'trash', tone: 'danger' },
  { key: 'retained', icon: 'archive', tone: 'primary' },
] as const;

const deletionSchema = z.object({
  password: createTextSchema(limits.AccountDeletionRequest.password, z.string()),
});

function PasswordDialog({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const user = useCurrentUser();
  const form = useForm({ resolver: zodResolver(deletionSchema), defaultValues: { password: '' } });
  const submission = useSubmit(form, async (values) => {
    await requestDeletion(values);
    await signOut(runtime, user.id);
    showToast(t('privacy.deletion.done'), { detail: t('privacy.deletion.doneDetail') });
  });

  return (
    <FormDialog
      icon="trash"
      tone="danger"
      title={t('privacy.deletion.question')}
      message={t('privacy.deletion.passwordPrompt', { email: user.email })}
      confirmLabel={t('common.delete')}
      submission={submission}
      onCancel={onCancel}
    >
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoFocus
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="done"
      />
    </FormDialog>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isPropertyManager = useMemberBuildings().some((building) => building.isPropertyManager);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <DetailScreen
      title={t('privacy.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('privacy.deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card gap="lg">
        <Column gap="xs">
          <AppText role="heading" variant="titleMedium">
            {t('privacy.deletion.heading')}
          </AppText>
          <AppText color="secondary">{t('privacy.deletion.message')}</AppText>
        </Column>
        {isPropertyManager && (
          <Banner
            icon="warning-outline"
            tone="warning"
            message={t('privacy.deletion.managerWarning')}
          />
        )}
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <TopicRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`privacy.deletion.${key}.title`)}
            text={t(`privacy.deletion.${key}.text`)}
          />
        ))}
      </Card>
      <Card>
        <DataExportRow />
      </Card>
      {isConfirming && <PasswordDialog onCancel={() => setIsConfirming(false)} />}
    </DetailScreen>
  );
}
