export interface Monitoring {
  /** Reports a fault of the app that no screen can show. */
  captureError(error: unknown): void;
}

export const monitoring: Monitoring = { captureError: console.error };
