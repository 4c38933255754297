import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { checkInvitation } from '@/api/services/auth';
import type { InvitationPreview } from '@/api/types';
import { Button, Card, DetailScreen, SubmitButton } from '@/components';
import { CodeInput } from '@/features/auth/CodeInput';
import { FormIntroduction } from '@/features/auth/FormIntroduction';
import { InvitationCard } from '@/features/auth/InvitationCard';
import { codeFormSchema, normalizeCode } from '@/features/auth/invitationCode';
import { RulesAndTerms } from '@/features/auth/RulesAndTerms';
import { ScanCodeButton } from '@/features/auth/ScanCodeButton';
import { useRedeemInvitation } from '@/hooks/queries/account';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';

type CheckedInvitation = InvitationPreview & { code: string };

/** The first submission checks the code and shows what it grants; the second redeems it. */
export function AddHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { code: linkedCode = '' } = useLocalSearchParams<{ code?: string }>();
  const redeemInvitation = useRedeemInvitation();
  const [checked, setChecked] = useState<CheckedInvitation | null>(null);

  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    values: { code: normalizeCode(linkedCode) },
  });
  const code = useWatch({ control: form.control, name: 'code' });
  const invitation = !form.formState.errors.code && checked?.code === code ? checked : null;

  const submission = useSubmit(form, async (values) => {
    if (invitation) {
      await redeemInvitation(invitation.code, invitation.buildingId);
      showToast(t('account.addHome.done', { name: invitation.buildingName }));
      router.dismissTo('/');
    } else {
      setChecked({ ...(await checkInvitation(values.code)), code: values.code });
    }
  });

  function submitScannedCode(scannedCode: string): void {
    form.setValue('code', scannedCode);
    submission.submit();
  }

  return (
    <DetailScreen
      title={t('account.addHome.header')}
      footer={
        <SubmitButton
          label={t(invitation ? 'account.addHome.action' : 'common.continue')}
          submission={submission}
        />
      }
    >
      {invitation ? (
        <>
          <InvitationCard invitation={invitation} />
          <Card>
            <RulesAndTerms houseRules={invitation.houseRules} />
          </Card>
          <Button
            compact
            variant="text"
            label={t('account.addHome.otherCode')}
            onPress={() => form.setValue('code', '')}
          />
        </>
      ) : (
        <Card gap="lg">
          <FormIntroduction
            icon="ticket"
            title={t('auth.invitationCode')}
            message={t('auth.joinMessage')}
          />
          <CodeInput
            control={form.control}
            name="code"
            label={t('auth.invitationCode')}
            onSubmit={submission.submit}
          />
          <ScanCodeButton onScan={submitScannedCode} />
        </Card>
      )}
    </DetailScreen>
  );
}
