/** Logs a failure that no screen can show. */
export function reportError(error: unknown): void {
  console.error(error);
}
