import { useRuntime } from '@/context/runtime';
import { useOutbox } from '@/hooks/useOutbox';

/** Returns the function that resends an outbox entry without waiting for the reconnect backoff. */
export function useRetryMessage(): (clientId: string) => void {
  const { socket } = useRuntime();
  const { retryEntry } = useOutbox();
  return (clientId) => {
    socket.start();
    retryEntry(clientId);
  };
}
