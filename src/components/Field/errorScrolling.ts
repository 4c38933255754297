import { createContext, useMemo, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

// Leaves room for the tallest field, the report categories, above its error.
const FIELD_HEIGHT = 240;

type ErrorScroller = {
  /** The ref callback of an error's view. */
  registerError(view: View): () => void;
  scrollToFirstError(): Promise<void>;
};

/** Null outside a scrolling screen. */
export const ErrorScrollerContext = createContext<ErrorScroller | null>(null);

function measureTop(view: View, content: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(content, (_left, top) => resolve(top)));
}

/** react-hook-form reveals an error by focusing its field, which a picker or a chip cannot take. */
export function useErrorScroller(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ErrorScroller {
  return useMemo(() => {
    const errorViews = new Set<View>();
    return {
      registerError(view) {
        errorViews.add(view);
        return () => void errorViews.delete(view);
      },
      async scrollToFirstError() {
        const content = contentRef.current;
        if (content && errorViews.size > 0) {
          const tops = await Promise.all([...errorViews].map((view) => measureTop(view, content)));
          scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - FIELD_HEIGHT, 0) });
        }
      },
    };
  }, [scrollRef, contentRef]);
}
