import type { ReactElement } from 'react';

import type { Contact } from '@/api/types';
import { AppText, Button, Column, Row } from '@/components';
import { toTelUrl } from '@/utils/phoneNumbers';

import { useOpenUrl } from './useOpenUrl';

export function ContactRows({ contacts }: { contacts: Contact[] }): ReactElement[] {
  const openUrl = useOpenUrl();
  return contacts.map(({ kind, name, note, phone, email }, index) => (
    <Column key={index} gap="sm">
      <Column>
        <AppText variant="bodyStrong">{name}</AppText>
        {note !== '' && (
          <AppText variant="caption" color="secondary">
            {note}
          </AppText>
        )}
      </Column>
      <Row wrap>
        {phone !== '' && (
          <Button
            compact
            grow
            icon="call"
            variant={kind === 'emergency' ? 'danger' : 'outline'}
            label={phone}
            onPress={() => openUrl(toTelUrl(phone))}
          />
        )}
        {email !== '' && (
          <Button
            compact
            grow
            icon="mail"
            variant="outline"
            label={email}
            onPress={() => openUrl(`mailto:${email}`)}
          />
        )}
      </Row>
    </Column>
  ));
}
