import type { ReactElement } from 'react';

import { AppText, Column, IconTile, Row, type IconName } from '@/components';
import { createStyles, spacing, type Tone } from '@/theme';

type FormIntroductionProps = { icon: IconName; tone?: Tone; title: string; message: string };

/** The top of a screen's first card: what the screen is for. */
export function FormIntroduction({
  icon,
  tone,
  title,
  message,
}: FormIntroductionProps): ReactElement {
  return (
    <Column gap="sm" style={useStyles().introduction}>
      <Row justify="center">
        <IconTile icon={icon} tone={tone} size={60} round />
      </Row>
      <AppText role="heading" variant="titleMedium" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles(() => ({ introduction: { paddingVertical: spacing.xs } }));
