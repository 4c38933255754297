import type { PropsWithChildren, ReactElement } from 'react';

import { hasInvalidFields, type Submission } from '@/hooks/useSubmit';

import { ErrorBanner } from '../Banner/Banner';
import { Dialog, type DialogContent } from './Dialog';

type FormDialogProps = PropsWithChildren<
  DialogContent & { submission: Submission; onCancel(): void }
>;

/**
 * A Dialog whose confirm button submits a form. Its few fields show their own errors, so the
 * banner shows only other failures.
 */
export function FormDialog({
  submission: { submit, isSubmitting, error },
  children,
  ...dialogProps
}: FormDialogProps): ReactElement {
  return (
    <Dialog {...dialogProps} loading={isSubmitting} onConfirm={submit}>
      {children}
      <ErrorBanner error={hasInvalidFields(error) ? null : error} />
    </Dialog>
  );
}
