import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '../AppText/AppText';
import { Row } from '../Layout/Layout';

/** A heading with an optional badge or text button opposite it. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </Row>
  );
}
