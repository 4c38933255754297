import type { ReactElement } from 'react';

import type { Contact } from '@/api/types';
import { AppText, Button, Column, Row } from '@/components';

import { useOpenUrl } from './useOpenUrl';

/** The "(0)" in "+49 (0)30 …" is not dialled. */
function toTelUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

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
