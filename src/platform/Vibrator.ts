export interface Vibrator {
  /** Strong enough to notice in a car; works in the background. */
  vibrateForAlert(): void;
  /** Touch feedback for a completed action. */
  vibrateForConfirmation(): void;
}
