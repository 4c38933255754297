import { createRefusal } from '@/api/errors';
import { useAdapters } from '@/context/runtime';
import { showErrorToast } from '@/hooks/toast';

/** Returns a function that opens a tel: or mailto: URL, and explains when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { system } = useAdapters();
  return (url) =>
    void system.openUrl(url).catch(() => showErrorToast(createRefusal('no_contact_app')));
}
