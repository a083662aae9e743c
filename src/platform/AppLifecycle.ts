import type { ThemePreference } from '../domain/model/settings';

export interface AppLifecycle {
  /** True while the app is visible, also behind a system prompt. */
  isInForeground(): boolean;
  /** Also reports `true` when a system prompt over the app closes. Returns the unsubscribe function. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  hideSplashScreen(): void;
  /** Themes what the system draws for the app: the keyboard, pickers and the share sheet. */
  setColorScheme(scheme: ThemePreference): void;
}
