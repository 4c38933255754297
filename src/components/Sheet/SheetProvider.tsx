import { PortalProvider } from '@gorhom/portal';
import { noop } from 'es-toolkit';
import { createContext, useContext, useEffect, useReducer } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from '../Layout/Layout';

const ChangeSheetCountContext = createContext<(delta: number) => void>(noop);

/**
 * Renders open sheets above `children`, and meanwhile hides `children` from screen readers. A
 * sheet is not a native window: `aria-modal` covers only its siblings on iOS, and Android ignores it.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, changeSheetCount] = useReducer((count, delta: number) => count + delta, 0);
  const isCovered = sheetCount > 0;
  return (
    <ChangeSheetCountContext value={changeSheetCount}>
      <PortalProvider>
        <Column
          fill
          // Otherwise a change of the props below would reparent the native navigation stack.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </Column>
      </PortalProvider>
    </ChangeSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterSheet(): void {
  const changeSheetCount = useContext(ChangeSheetCountContext);
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
}
