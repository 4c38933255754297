export type Cleanup = () => void;

export function combineCleanups(...cleanups: Cleanup[]): Cleanup {
  return () => cleanups.forEach((cleanup) => cleanup());
}
