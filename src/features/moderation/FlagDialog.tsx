import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { flagReasonValues } from '@/api/generated/schema';
import { createFlag } from '@/api/services/flags';
import type { FlagTargetType } from '@/api/types';
import { ChipField, FormDialog, FormTextField } from '@/components';
import { showToast } from '@/hooks/toast';
import { useSubmit } from '@/hooks/useSubmit';
import { sizes } from '@/theme';
import { createTextSchema } from '@/utils/validation';

const flagSchema = z.object({
  reason: z.enum(flagReasonValues, 'choice_required'),
  note: createTextSchema(limits.CreateFlagRequest.note),
});

type FlagDialogProps = {
  targetType: FlagTargetType;
  /** The id of the listing or the message, or the member's user id. */
  targetId: string;
  onClose(): void;
};

/** Asks for a reason and sends the flag to the property managers. Visible while it is mounted. */
export function FlagDialog({ targetType, targetId, onClose }: FlagDialogProps): ReactElement {
  const { t } = useTranslation();
  const [clientId] = useState(() => randomUUID());
  const form = useForm({ resolver: zodResolver(flagSchema), defaultValues: { note: '' } });
  const { field: reason, fieldState } = useController({ control: form.control, name: 'reason' });
  const submission = useSubmit(form, async (values) => {
    await createFlag({ ...values, clientId, targetType, targetId });
    onClose();
    showToast(t('moderation.flagSent'));
  });

  return (
    <FormDialog
      icon="flag"
      tone="warning"
      title={t(`moderation.flagDialog.${targetType}.title`)}
      message={t(`moderation.flagDialog.${targetType}.message`)}
      confirmLabel={t('moderation.sendFlag')}
      submission={submission}
      onCancel={onClose}
    >
      <ChipField
        label={t('moderation.reason')}
        error={fieldState.error?.message}
        options={flagReasonValues.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('moderation.note')}
        multiline
        style={styles.note}
      />
    </FormDialog>
  );
}

// Starts at one line, so that the dialog fits a small phone.
const styles = StyleSheet.create({ note: { minHeight: sizes.control } });
