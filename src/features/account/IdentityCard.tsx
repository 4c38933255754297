import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { updateProfile } from '@/api/services/account';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  Column,
  FormDialog,
  FormTextField,
  IconButton,
  Row,
} from '@/components';
import { useStoreUser } from '@/hooks/queries/account';
import { showToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSubmit } from '@/hooks/useSubmit';
import { formatInstant } from '@/i18n/formatters';
import { createStyles, spacing } from '@/theme';
import { createTextSchema } from '@/utils/validation';

const nameSchema = z.object({
  displayName: createTextSchema(limits.UpdateProfileRequest.displayName),
});

function NameDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const storeUser = useStoreUser();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { displayName } });
  const submission = useSubmit(form, async (values) => {
    storeUser(await updateProfile(values));
    onClose();
    showToast(t('account.nameChanged'));
  });

  return (
    <FormDialog
      icon="person"
      title={t('account.changeName')}
      confirmLabel={t('common.save')}
      submission={submission}
      onCancel={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormDialog>
  );
}

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, email, emailConfirmed, createdAt } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const month = formatInstant(createdAt, { month: 'short', year: 'numeric' });

  return (
    <Card style={styles.card}>
      <Avatar name={displayName} size={80} />
      <Column style={styles.names}>
        <AppText variant="titleLarge" align="center">
          {displayName}
        </AppText>
        <AppText color="secondary" align="center">
          {email}
        </AppText>
      </Column>
      <Row wrap justify="center">
        <Badge tone="primary" icon="calendar" label={t('account.memberSince', { month })} />
        {emailConfirmed && (
          <Badge tone="success" icon="checkmark-circle" label={t('account.confirmEmail.badge')} />
        )}
      </Row>
      <IconButton
        icon="create-outline"
        color="link"
        label={t('account.changeName')}
        onPress={() => setIsEditing(true)}
        style={styles.editButton}
      />
      {isEditing && <NameDialog onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const useStyles = createStyles(({ tones }) => ({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  names: { alignSelf: 'stretch' },
  editButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: tones.primary.tint,
  },
}));
