import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components';

export function AdviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabHeader
      {...{
        title: t('navigation.tabs.advice'),
        search: { placeholder: t('common.search'), onSearch: noop },
      }}
    />
  );
}
