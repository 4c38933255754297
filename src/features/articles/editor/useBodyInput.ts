import { useRef, useState, type RefObject } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';

import type { Locale } from '@/api/types';

import type { ArticleValues } from './articleForm';
import { continueList, type TextState } from './formatting';

type Selection = Omit<TextState, 'text'>;

export type BodyInput = {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChangeText'> & {
    ref: RefObject<TextInput | null>;
  };
  getState(): TextState;
  /** Replaces the body and its selection with the result of `edit`, and focuses the input. */
  applyEdit(edit: (state: TextState) => TextState): void;
};

/** Connects the input of the body in `locale` with the formatting toolbar. */
export function useBodyInput(form: UseFormReturn<ArticleValues>, locale: Locale): BodyInput {
  const name = `${locale}.bodyMarkdown` as const;
  const inputRef = useRef<TextInput>(null);
  const selectionsRef = useRef<Partial<Record<Locale, Selection>>>({});
  // Controlled only from an edit until the input reports back; otherwise Android's cursor jumps.
  const [requestedSelection, setRequestedSelection] = useState<Selection>();

  function getState(): TextState {
    const text = form.getValues(name);
    const { start, end } = selectionsRef.current[locale] ?? { start: Infinity, end: Infinity };
    return { text, start: Math.min(start, text.length), end: Math.min(end, text.length) };
  }

  function setText(text: string): void {
    form.setValue(name, text, { shouldValidate: form.getFieldState(name).invalid });
  }

  function setState({ text, ...selection }: TextState): void {
    setText(text);
    selectionsRef.current[locale] = selection;
    setRequestedSelection(selection);
  }

  return {
    getState,
    applyEdit(edit) {
      const state = edit(getState());
      inputRef.current?.focus();
      setState(state);
    },
    inputProps: {
      ref: inputRef,
      selection: requestedSelection,
      onSelectionChange({ nativeEvent }) {
        selectionsRef.current[locale] = nativeEvent.selection;
        setRequestedSelection(undefined);
      },
      onChangeText(text) {
        const continuedState = continueList(getState(), text);
        if (continuedState) {
          setState(continuedState);
        } else {
          setText(text);
          setRequestedSelection(undefined);
        }
      },
    },
  };
}
