import { z } from 'zod';

import { roleValues, unitRoleValues } from '@/api/generated/schema';
import type { Role } from '@/api/types';
import { isStaffRole } from '@/hooks/useMemberBuildings';

/** One code for a unit, a code for every unit of the building, or one code for staff. */
export const INVITATION_SCOPES = ['unit', 'building', 'staff'] as const;
export type InvitationScope = (typeof INVITATION_SCOPES)[number];

export const DEFAULT_LIFETIME_DAYS = 30;
export const LIFETIME_DAYS = [7, 14, DEFAULT_LIFETIME_DAYS, 60, 90, 365];

export const invitationFormSchema = z
  .object({
    scope: z.enum(INVITATION_SCOPES),
    role: z.enum(roleValues),
    unitId: z.string(),
    // Null until it is chosen. The server knows whether the unit requires the choice.
    newOccupancy: z.boolean().nullable(),
    expiresInDays: z.number(),
  })
  .refine(({ scope, unitId }) => scope !== 'unit' || unitId !== '', {
    path: ['unitId'],
    message: 'choice_required',
  });

export type InvitationFormValues = z.infer<typeof invitationFormSchema>;

export function listScopeRoles(scope: InvitationScope): readonly Role[] {
  return scope === 'staff' ? roleValues.filter(isStaffRole) : unitRoleValues;
}
