export interface SpeechSynthesizer {
  /** Starts the engine early, because its first start can take seconds. */
  prepare(): void;
  /**
   * Replaces the current utterance and ducks other audio until it ends. `onEnd` is called once when
   * it ends, fails or times out; not after `stop` or a later `speak`.
   */
  speak(text: string, onEnd: () => void): void;
  stop(): void;
}
