import { isEqual, uniqWith } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/api/types';
import { Button, Column, IconButton, ListRow, Row } from '@/components';
import { joinCaption } from '@/i18n/formatters';

import { buildingLimits } from './buildingForm';
import { ContactDialog } from './ContactDialog';

type ContactsFieldProps = { contacts: Contact[]; onChange(contacts: Contact[]): void };

export function ContactsField({ contacts, onChange }: ContactsFieldProps): ReactElement {
  const { t } = useTranslation();
  // Equal to contacts.length for a new contact.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function saveContact(index: number, contact: Contact): void {
    onChange(
      uniqWith([...contacts.slice(0, index), contact, ...contacts.slice(index + 1)], isEqual),
    );
  }

  return (
    <>
      {contacts.map((contact, index) => (
        <Row key={index} gap="xs">
          <Column fill>
            <ListRow
              icon={contact.kind === 'emergency' ? 'warning' : 'call'}
              tone={contact.kind === 'emergency' ? 'danger' : 'primary'}
              title={contact.name}
              subtitle={joinCaption(
                t(`buildings.contacts.kinds.${contact.kind}`),
                contact.phone || contact.email,
              )}
              trailing={false}
              onPress={() => setEditedIndex(index)}
            />
          </Column>
          <IconButton
            icon="close"
            label={t('buildings.contacts.remove', { name: contact.name })}
            onPress={() => onChange(contacts.filter((other) => other !== contact))}
          />
        </Row>
      ))}
      {contacts.length < buildingLimits.contacts.maxItems && (
        <Button
          compact
          variant="outline"
          icon="add"
          label={t('buildings.contacts.add')}
          onPress={() => setEditedIndex(contacts.length)}
        />
      )}
      {editedIndex !== null && (
        <ContactDialog
          contact={contacts[editedIndex]}
          onSave={(contact) => saveContact(editedIndex, contact)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
