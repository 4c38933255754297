import type { ReactElement } from 'react';

import { AppText, Column, IconTile, Row, type IconName } from '@/components';
import type { Tone } from '@/theme';

type TopicRowProps = { icon: IconName; tone?: Tone; title: string; text: string };

/** A paragraph with an icon and a heading. A ListRow's subtitle is too small for longer text. */
export function TopicRow({ icon, tone, title, text }: TopicRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xs">
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText color="secondary">{text}</AppText>
      </Column>
    </Row>
  );
}
