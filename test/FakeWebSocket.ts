import type { ServerEvents } from '@/api/types';

/** Replaces the global WebSocket. A test plays the server through the latest instance. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;
  readonly sentEvents: { type: string; data: unknown }[] = [];

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const latest = FakeWebSocket.instances.at(-1);
    if (!latest) {
      throw new Error('no WebSocket has been opened');
    }
    return latest;
  }

  send(message: string): void {
    this.sentEvents.push(JSON.parse(message));
  }

  close(): void {
    this.isClosed = true;
  }

  emitEvent<Type extends keyof ServerEvents>(type: Type, data: ServerEvents[Type]): void {
    this.onmessage?.({ data: JSON.stringify({ type, data }) });
  }

  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}
