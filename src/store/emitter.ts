export interface Emitter<TValue> {
  emit(value: TValue): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (value: TValue) => void): () => void;
}

export function createEmitter<TValue = void>(): Emitter<TValue> {
  const listeners = new Set<(value: TValue) => void>();
  return {
    emit(value) {
      for (const listener of Array.from(listeners)) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
