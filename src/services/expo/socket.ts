import type { Socket, SocketHandlers } from '../socket';

export function createSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => handlers.onOpen();
  webSocket.onmessage = (event) => handlers.onMessage(String(event.data));
  webSocket.onclose = (event) => handlers.onClose(event.code);
  return {
    send: (text) => webSocket.send(text),
    close() {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
