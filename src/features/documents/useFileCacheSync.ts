export function useFileCacheSync(): void {}
