export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Returns a function that cancels the timer. It is late while a locked Android phone sleeps. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves in a later macrotask, after pending input and rendering. */
  yieldToEventLoop(): Promise<void>;
}
