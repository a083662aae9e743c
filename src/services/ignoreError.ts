/** Rejection handler for a best-effort call, whose failure leaves the caller nothing to do. */
export function ignoreError(): void {
  return undefined;
}
