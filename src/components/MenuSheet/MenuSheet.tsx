import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { IconName } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { Sheet, type SheetProps } from '../Sheet/Sheet';

export type MenuAction = {
  label: string;
  description?: string;
  icon: IconName;
  destructive?: boolean;
  onPress(): void;
};

/** A `false` entry of `actions` is skipped, for actions that depend on a condition. */
export function MenuSheet({
  actions,
  ...sheetProps
}: SheetProps & { actions: (MenuAction | false)[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {compact(actions).map(({ label, description, icon, destructive, onPress }, index) => (
        <ListRow
          // Labels can repeat, since some contain a title that a user wrote.
          key={index}
          title={label}
          subtitle={description}
          icon={icon}
          tone={destructive ? 'danger' : 'primary'}
          trailing={false}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
