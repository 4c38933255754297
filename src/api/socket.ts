import { getApiUrl, getFreshAccessToken } from './client';
import type { ClientEvents, ServerEvents } from './types';

/** The server's events, and "close", which has no code when this client ended the connection. */
type SocketEvents = ServerEvents & { close: { code?: number } };
type Listener<Type extends keyof SocketEvents> = (data: SocketEvents[Type]) => void;

const HEARTBEAT_INTERVAL_MS = 25_000;
const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The one WebSocket of the app. It only transports events; listeners catch up on "ready". */
export class SocketClient {
  private connection: WebSocket | null = null;
  private isStarted = false;
  private isReady = false;
  private hasRecentEvent = false;
  private failureCount = 0;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Map<keyof SocketEvents, Set<Listener<never>>>();

  /** Connects now, unless a connection exists, and reconnects until stop is called. */
  start(): void {
    this.isStarted = true;
    void this.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.handleClose();
  }

  /** Returns false, and sends nothing, while the socket is not ready. */
  sendEvent<Type extends keyof ClientEvents>(type: Type, data: ClientEvents[Type]): boolean {
    if (this.isReady) {
      this.connection?.send(JSON.stringify({ type, data }));
    }
    return this.isReady;
  }

  /** Returns the function that removes the listener. */
  subscribe<Type extends keyof SocketEvents>(type: Type, listener: Listener<Type>): () => void {
    const listeners = this.listeners.get(type) ?? new Set();
    this.listeners.set(type, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  private async connect(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    const accessToken = await getFreshAccessToken().catch(() => null);
    if (!this.isStarted || this.connection) {
      return;
    }
    if (accessToken === null) {
      this.handleClose();
      return;
    }
    this.connection = new WebSocket(getApiUrl('/ws').replace(/^http/, 'ws'), [
      'bearer',
      accessToken,
    ]);
    this.connection.onmessage = ({ data }): void => this.handleMessage(data as string);
    this.connection.onclose = ({ code }): void => this.handleClose(code);
    this.hasRecentEvent = false;
    this.heartbeatTimer = setInterval(() => this.checkLiveness(), HEARTBEAT_INTERVAL_MS);
  }

  private handleMessage(message: string): void {
    const { type, data } = JSON.parse(message) as { type: keyof ServerEvents; data: never };
    this.hasRecentEvent = true;
    if (type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
    }
    this.emitEvent(type, data);
  }

  // Android never reports a connection that has silently died.
  private checkLiveness(): void {
    if (!this.hasRecentEvent) {
      this.handleClose();
      return;
    }
    this.hasRecentEvent = false;
    this.sendEvent('heartbeat', {});
  }

  private handleClose(code?: number): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    if (this.connection) {
      this.connection.onmessage = null;
      this.connection.onclose = null;
      this.connection.close();
    }
    this.connection = null;
    this.isReady = false;
    this.emitEvent('close', { code });

    if (this.isStarted) {
      const delayMs = Math.min(
        INITIAL_RECONNECT_DELAY_MS * 2 ** this.failureCount,
        MAX_RECONNECT_DELAY_MS,
      );
      this.failureCount += 1;
      // The jitter spreads the reconnects of all clients after a server restart.
      this.reconnectTimer = setTimeout(
        () => void this.connect(),
        delayMs * (0.5 + Math.random() / 2),
      );
    }
  }

  private emitEvent<Type extends keyof SocketEvents>(type: Type, data: SocketEvents[Type]): void {
    this.listeners.get(type)?.forEach((listener) => listener(data as never));
  }
}
