export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails to open. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** Closes the connection. No handler is called afterwards. */
  close(): void;
}

export type CreateSocket = (url: string, handlers: SocketHandlers) => Socket;
