import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

import { deleteDraft, saveDraft, selectDraft } from '@/redux/slices/drafts';
import { useAppSelector, useAppStore } from '@/redux/store';

import { useCurrentUser } from './useCurrentUser';

type DraftFormOptions<Values> = {
  /** Identifies the draft within the account. It must not change while the form is mounted. */
  key: string;
  schema: ZodType<Values, Values>;
  /** The values must be JSON. Include the clientId, so that a repeated submit reuses it. */
  createDefaults(): DefaultValues<Values>;
};

export type DraftForm<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  hasDraft: boolean;
  /** Deletes the draft and resets the form to new defaults. */
  clearDraft(): void;
};

/** A form whose values are saved as they are typed, and restored after leaving or a restart. */
export function useDraftForm<Values extends FieldValues>({
  key,
  schema,
  createDefaults,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const store = useAppStore();
  const userId = useCurrentUser().id;
  const hasDraft = useAppSelector((state) => selectDraft(state, { userId, key }) !== undefined);
  const [defaultValues] = useState<DefaultValues<Values>>(() => ({
    ...createDefaults(),
    ...(JSON.parse(selectDraft(store.getState(), { userId, key }) ?? '{}') as object),
  }));
  const form = useForm<Values>({ defaultValues, resolver: zodResolver(schema) });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          store.dispatch(saveDraft({ userId, key, json: JSON.stringify(values) })),
      }),
    [form, store, userId, key],
  );

  function clearDraft(): void {
    form.reset(createDefaults());
    store.dispatch(deleteDraft({ userId, key }));
  }

  return { form, hasDraft, clearDraft };
}
