export function useBuildingSync(): void {}
