import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/api/types';
import { Button, Card, Icon, IconButton, ListRow } from '@/components';
import { joinCaption } from '@/i18n/formatters';

import { buildingLimits, contactSchema, type BuildingFormValues } from './buildingForm';
import { ContactFields } from './ContactFields';

const EMPTY_CONTACT: Contact = { kind: 'emergency', name: '', phone: '', email: '', note: '' };

type ContactsFieldProps = { form: UseFormReturn<BuildingFormValues> };
type ContactCardProps = ContactsFieldProps & {
  index: number;
  initialContact: Contact;
  onRemove(): void;
};

/** An invalid contact starts expanded and no contact collapses, so every error is visible. */
function ContactCard({ form, index, initialContact, onRemove }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    () => !contactSchema.safeParse(initialContact).success,
  );
  const { kind, name, phone, email } = useWatch({
    control: form.control,
    name: `contacts.${index}`,
    defaultValue: initialContact,
  });
  const title = name.trim() || t('buildings.contacts.new');
  const summary = {
    icon: kind === 'emergency' ? 'warning' : 'call',
    tone: kind === 'emergency' ? 'danger' : 'primary',
    title,
    subtitle: joinCaption(t(`buildings.contacts.kinds.${kind}`), phone || email),
  } as const;

  return isExpanded ? (
    <Card gap="lg">
      <ListRow
        {...summary}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('buildings.contacts.remove', { name: title })}
            onPress={onRemove}
          />
        }
      />
      <ContactFields form={form} index={index} />
    </Card>
  ) : (
    <Card onPress={() => setIsExpanded(true)}>
      <ListRow {...summary} trailing={<Icon name="chevron-down" size={18} color="secondary" />} />
    </Card>
  );
}

export function ContactsField({ form }: ContactsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'contacts' });

  return (
    <>
      {fields.map(({ id, ...contact }, index) => (
        <ContactCard
          key={id}
          form={form}
          index={index}
          initialContact={contact}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < buildingLimits.contacts.maxItems && (
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('buildings.contacts.add')}
          onPress={() => append(EMPTY_CONTACT, { focusName: `contacts.${fields.length}.name` })}
        />
      )}
    </>
  );
}
