import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';

import type { Membership, Role } from '@/api/types';
import { useAppSelector, type RootState } from '@/redux/store';

/** A building of the signed-in user, with what the user is in it. */
export type MemberBuilding = {
  id: string;
  name: string;
  street: string;
  timeZone: string;
  photoKey: string | null;
  memberships: Membership[];
  /** The role with the most rights. */
  role: Role;
  isStaff: boolean;
  isPropertyManager: boolean;
};

const ROLES_BY_RIGHTS: Role[] = ['property_manager', 'building_manager', 'owner', 'resident'];

export function isStaffRole(role: Role | undefined): boolean {
  return role === 'building_manager' || role === 'property_manager';
}

function toMemberBuilding(first: Membership, memberships: Membership[]): MemberBuilding {
  const roles = memberships.map((membership) => membership.role);
  const role = ROLES_BY_RIGHTS.find((candidate) => roles.includes(candidate)) ?? first.role;
  return {
    id: first.buildingId,
    name: first.buildingName,
    street: first.street,
    timeZone: first.timeZone,
    photoKey: first.buildingPhotoKey,
    memberships,
    role,
    isStaff: isStaffRole(role),
    isPropertyManager: role === 'property_manager',
  };
}

const selectMemberBuildings = createSelector(
  (state: RootState) => state.session.user?.memberships,
  (memberships = []) =>
    Object.values(groupBy(memberships, ({ buildingId }) => buildingId)).flatMap((group) =>
      group[0] ? [toMemberBuilding(group[0], group)] : [],
    ),
);

export function useMemberBuildings(): MemberBuilding[] {
  return useAppSelector(selectMemberBuildings);
}

export function selectActiveBuilding(state: RootState): MemberBuilding | undefined {
  const buildings = selectMemberBuildings(state);
  return buildings.find(({ id }) => id === state.settings.activeBuildingId) ?? buildings[0];
}

/** The building chosen in the switcher. Only the routes under /account render without one. */
export function useActiveBuilding(): MemberBuilding {
  const building = useAppSelector(selectActiveBuilding);
  if (!building) {
    throw new Error('useActiveBuilding requires a user with a membership');
  }
  return building;
}

/** The building of a record, which need not be the active one. */
export function useMemberBuilding(
  buildingId: string | null | undefined,
): MemberBuilding | undefined {
  return useMemberBuildings().find(({ id }) => id === buildingId);
}
