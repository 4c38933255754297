import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState } from '@/components';
import { useAdapters } from '@/context/runtime';
import { createStyles } from '@/theme';

/** The root error boundary. `retry` mounts the navigation again. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  return (
    <Column fill justify="center" style={useStyles().screen}>
      <EmptyState
        icon="construct"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{ label: t('navigation.goToStart'), onPress: retry }}
      />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { backgroundColor: colors.page } }));
