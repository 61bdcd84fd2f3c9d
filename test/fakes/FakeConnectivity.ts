import type { AppStateService, NetworkService } from '../../src/services/connectivity';

type Listener = (value: boolean) => void;

export class FakeNetwork implements NetworkService {
  private readonly listeners = new Set<Listener>();

  constructor(public isConnected = true) {}

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}

export class FakeAppState implements AppStateService {
  private readonly listeners = new Set<Listener>();

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setActive(isActive: boolean): void {
    this.listeners.forEach((listener) => listener(isActive));
  }
}
