import type { Unsubscribe } from '@/services/Unsubscribe';

interface ListenerSet<Event> {
  addListener(listener: (event: Event) => void): Unsubscribe;
  emitEvent(event: Event): void;
  countListeners(): number;
}

export function createListenerSet<Event = void>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
    countListeners: () => listeners.size,
  };
}
