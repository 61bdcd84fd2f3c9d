import type { Socket, SocketHandlers } from '../../src/services/socket';

/** A socket whose server side is driven by the test through the `emit` methods. */
export class FakeSocket implements Socket {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    private readonly handlers: SocketHandlers,
  ) {}

  send(text: string): void {
    this.sentMessages.push(text);
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    if (!this.isClosed) this.handlers.onOpen();
  }

  emitMessage(message: unknown): void {
    if (!this.isClosed) this.handlers.onMessage(JSON.stringify(message));
  }

  emitClose(code = 1006): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.handlers.onClose(code);
  }
}
