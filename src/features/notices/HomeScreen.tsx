import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabHeader {...{ search: { placeholder: t('common.search'), onSearch: noop } }} />;
}
