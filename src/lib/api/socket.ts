import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';

/** Polling would need sticky sessions on the server, so only WebSocket is allowed. */
export function connectSocket(apiUrl: string, token: string): Socket {
  return io(apiUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
}
