import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateProfile } from '@/api/services/account';
import { useRuntime } from '@/context/runtime';
import { useStoreUser } from '@/hooks/queries/account';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppSelector } from '@/redux/store';

/**
 * Sends the language chosen on this phone to the server, for pushes and mail. It does not react to
 * a change of the account's language, or two phones would overwrite each other without end.
 */
export function useLocaleSync(): void {
  const { store, queryClient } = useRuntime();
  const storeUser = useStoreUser();
  const chosenLocale = useAppSelector((state) => state.settings.locale);
  const isOnline = useIsOnline();

  const { mutate: synchronizeLocale } = useMutation({
    // The mutations of one scope run in order, so the last choice is also the last one stored.
    scope: { id: 'locale' },
    async mutationFn() {
      const { settings, session } = store.getState();
      if (settings.locale !== null && settings.locale !== session.user?.locale) {
        storeUser(await updateProfile({ locale: settings.locale }));
        // Cached notifications and articles are in the previous language.
        void queryClient.invalidateQueries();
      }
    },
  });

  useEffect(() => {
    if (isOnline) {
      synchronizeLocale();
    }
  }, [chosenLocale, isOnline, synchronizeLocale]);
}
