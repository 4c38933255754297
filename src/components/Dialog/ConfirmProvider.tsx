import { createContext, useCallback, useContext, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/runtime';

import { Dialog, type DialogContent } from './Dialog';

type RequestConfirmation = (content: DialogContent) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error('useConfirm requires a ConfirmProvider')),
);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<{
    content: DialogContent;
    resolve(isConfirmed: boolean): void;
  } | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (content) => new Promise((resolve) => setRequest({ content, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          {...request.content}
          onConfirm={() => closeDialog(true)}
          onCancel={() => closeDialog(false)}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}

const PERMISSION_ICONS = { camera: 'camera', photos: 'images', calendar: 'calendar' } as const;

/** Returns a function that explains a refused permission and offers the system settings. */
export function useExplainPermission(): (
  permission: keyof typeof PERMISSION_ICONS,
) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const requestConfirmation = useConfirm();
  return async (permission) => {
    const isConfirmed = await requestConfirmation({
      icon: PERMISSION_ICONS[permission],
      tone: 'warning',
      title: t(`common.permissions.${permission}.title`),
      message: t(`common.permissions.${permission}.message`),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) {
      await system.openSettings();
    }
  };
}
