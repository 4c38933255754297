import { useEffect, useEffectEvent } from 'react';

import type { ServerEvents } from '@/api/types';
import { useRuntime } from '@/context/runtime';

export function useSocketEvent<Type extends keyof ServerEvents>(
  type: Type,
  listener: (data: ServerEvents[Type]) => void,
): void {
  const { socket } = useRuntime();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(type, (data) => handleEvent(data)), [socket, type]);
}
