import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BuildingSummary } from '@/api/types';
import { ListRow, PhotoImage } from '@/components';
import { radius, sizes } from '@/theme';

type BuildingRowProps = { building: BuildingSummary; trailing?: ReactNode };

export function BuildingRow({ building, trailing }: BuildingRowProps): ReactElement {
  return (
    <ListRow
      icon="business"
      leading={building.photoKey && <PhotoImage photo={building.photoKey} style={styles.photo} />}
      title={building.name}
      subtitle={building.street}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.md },
});
