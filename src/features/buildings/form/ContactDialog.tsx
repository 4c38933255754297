import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { contactKindValues } from '@/api/generated/schema';
import type { Contact } from '@/api/types';
import { Dialog, EMAIL_INPUT_PROPS, FormTextField, SegmentedControl } from '@/components';

import { contactSchema } from './buildingForm';

const EMPTY_CONTACT: Contact = { kind: 'emergency', name: '', phone: '', email: '', note: '' };

type ContactDialogProps = { contact?: Contact; onSave(contact: Contact): void; onClose(): void };

export function ContactDialog({ contact, onSave, onClose }: ContactDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: contact ?? EMPTY_CONTACT,
  });
  const kindOptions = contactKindValues.map((kind) => ({
    value: kind,
    label: t(`buildings.contacts.kinds.${kind}`),
  }));
  const submitContact = handleSubmit((values) => {
    onSave(values);
    onClose();
  });

  return (
    <Dialog
      icon="call"
      title={t(contact ? 'buildings.contacts.edit' : 'buildings.contacts.add')}
      confirmLabel={t('common.done')}
      onConfirm={submitContact}
      onCancel={onClose}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label={t('buildings.contacts.kind')}
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('buildings.contacts.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('buildings.contacts.phone')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('buildings.contacts.note')}
        placeholder={t('buildings.contacts.notePlaceholder')}
        enterKeyHint="done"
      />
    </Dialog>
  );
}
