export function useMarkTargetRead(_targetId: string): void {}
