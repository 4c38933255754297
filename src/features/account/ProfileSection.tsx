import type { PropsWithChildren, ReactElement } from 'react';

import { Card, Column, SectionHeader } from '@/components';
import { createStyles, spacing } from '@/theme';

export function ProfileSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm" style={useStyles().section}>
      <SectionHeader title={title} />
      <Card>{children}</Card>
    </Column>
  );
}

const useStyles = createStyles(() => ({ section: { marginTop: spacing.sm } }));
