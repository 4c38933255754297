import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { useRuntime } from '@/context/runtime';
import { signOut } from '@/context/session';
import { showErrorToast } from '@/hooks/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Returns a function that asks first, and warns about items that have not been sent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const userId = useCurrentUser().id;
  const requestConfirmation = useConfirm();

  return async () => {
    const { entries } = runtime.store.getState().outbox;
    // A read marker holds nothing that the user wrote.
    const count = entries.filter(
      (entry) => entry.userId === userId && entry.kind !== 'markRead',
    ).length;
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      tone: count > 0 ? 'danger' : 'primary',
      title: t('auth.signOutTitle'),
      message: count > 0 ? t('auth.signOutUnsent', { count }) : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) {
      await signOut(runtime, userId).catch(showErrorToast);
    }
  };
}
