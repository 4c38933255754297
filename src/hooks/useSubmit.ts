import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError, createRefusal, getFailure } from '@/api/errors';
import { useAdapters } from '@/context/runtime';
import { encodeFieldError } from '@/utils/validation';

export type Submission = {
  submit(): void;
  isSubmitting: boolean;
  /** The error of the last attempt, for an ErrorBanner. */
  error: unknown;
};

export function hasInvalidFields(error: unknown): boolean {
  return getFailure(error).reason === 'fields_invalid';
}

/**
 * Validates `form` and calls `send`, never twice at once. The server's field errors appear beside
 * the fields of the same path, such as "contacts.0.phone".
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => unknown,
): Submission {
  const [error, setError] = useState<unknown>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State would miss a second tap in the same frame.
  const isRunningRef = useRef(false);
  const { crashReporter } = useAdapters();

  function showError(cause: unknown): void {
    if (cause instanceof Error && !(cause instanceof ApiError)) {
      crashReporter.recordError(cause);
    }
    const fieldErrors = (getFailure(cause).errors ?? []).filter(
      ({ field }) => form.getValues(field as Path<Values>) !== undefined,
    );
    for (const { field, reason, limit } of fieldErrors) {
      form.setError(
        field as Path<Values>,
        { message: encodeFieldError(reason, limit) },
        { shouldFocus: true },
      );
    }
    setError(fieldErrors.length > 0 ? createRefusal('fields_invalid') : cause);
  }

  async function submit(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setError(null);
    const validateAndSend = form.handleSubmit(
      (values) => send(values),
      () => setError(createRefusal('fields_invalid')),
    );
    await validateAndSend().catch(showError);
    isRunningRef.current = false;
    setIsSubmitting(false);
  }

  const { errors } = useFormState({ control: form.control });
  const isCorrected = hasInvalidFields(error) && Object.keys(errors).length === 0;

  return { submit: () => void submit(), isSubmitting, error: isCorrected ? null : error };
}
