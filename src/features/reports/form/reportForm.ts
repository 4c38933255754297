import { invariant, uniqBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { limits } from '@/api/generated/limits';
import { reportCategoryValues } from '@/api/generated/schema';
import { localFileSchema } from '@/hooks/useFormFiles';
import type { MemberBuilding } from '@/hooks/useMemberBuildings';
import { i18n } from '@/i18n';
import type { NewOutboxEntry } from '@/redux/slices/outbox';
import { createTextSchema } from '@/utils/validation';

export const reportSchema = z.object({
  clientId: z.string(),
  buildingId: z.string(),
  category: z.enum(reportCategoryValues).nullable().refine(Boolean, 'choice_required'),
  /** Null for a common area. */
  unitId: z.string().nullable(),
  /** Names the common area. It may be empty. */
  location: createTextSchema({ maxLength: limits.CreateReportRequest.location.maxLength }),
  description: createTextSchema(limits.CreateReportRequest.description),
  photos: z.array(localFileSchema),
  urgent: z.boolean(),
});

export type ReportValues = z.infer<typeof reportSchema>;

type ReportEntry = NewOutboxEntry<'createReport'>;

/** `clientId` is that of a refused report that is being edited. */
export function getReportDraftKey(clientId?: string): string {
  return `report:${clientId ?? 'new'}`;
}

export function listOwnUnits({ memberships }: MemberBuilding): { id: string; label: string }[] {
  const units = memberships.flatMap(({ unitId, unitLabel }) =>
    unitId && unitLabel ? [{ id: unitId, label: unitLabel }] : [],
  );
  return uniqBy(units, ({ id }) => id);
}

export function getDefaultUnitId(building: MemberBuilding): string | null {
  return listOwnUnits(building)[0]?.id ?? null;
}

export function createEmptyValues(building: MemberBuilding): ReportValues {
  return {
    clientId: randomUUID(),
    buildingId: building.id,
    category: null,
    unitId: getDefaultUnitId(building),
    location: '',
    description: '',
    photos: [],
    urgent: false,
  };
}

export function toReportValues({ clientId, payload, photos }: ReportEntry): ReportValues {
  const { unitId = null, urgent = false, location } = payload;
  return { ...payload, clientId, unitId, urgent, photos, location: unitId ? '' : location };
}

/** A unit that is no longer the member's, as in an old draft, counts as a common area. */
export function toReportEntry(values: ReportValues, building: MemberBuilding): ReportEntry {
  const { clientId, category, description, urgent, photos } = values;
  invariant(category, 'toReportEntry requires values with a category');
  const unit = listOwnUnits(building).find(({ id }) => id === values.unitId);
  const location = unit?.label ?? (values.location || i18n.t('reports.form.unnamedArea'));
  return {
    kind: 'createReport',
    clientId,
    orderingKey: clientId,
    payload: {
      buildingId: building.id,
      category,
      unitId: unit?.id ?? null,
      location,
      description,
      urgent,
    },
    photos,
  };
}
