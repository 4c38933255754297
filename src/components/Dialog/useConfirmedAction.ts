import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/hooks/toast';

import { useConfirm } from './ConfirmProvider';
import type { DialogContent } from './Dialog';

type Action = DialogContent & { successMessage: string; run(): Promise<unknown> };

type ConfirmedAction = {
  confirmAndRun(action: Action): Promise<void>;
  isPending: boolean;
  /** The refusal of the last action, for an ErrorBanner. */
  error: unknown;
};

/**
 * Asks before an action, runs it, and confirms it with a toast, also if the caller has unmounted.
 * The dialog's tone defaults to "danger".
 */
export function useConfirmedAction(onError?: (error: unknown) => void): ConfirmedAction {
  const requestConfirmation = useConfirm();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: Action) => action.run(),
    onSuccess: (_result, { successMessage }) => showToast(successMessage),
    onError,
  });

  async function confirmAndRun(action: Action): Promise<void> {
    if (await requestConfirmation({ tone: 'danger', ...action })) {
      mutate(action);
    }
  }

  return { confirmAndRun, isPending, error };
}
