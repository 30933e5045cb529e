export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  getNow(): number;
  /** Returns the current IANA zone. `Date` keeps a stale zone on Hermes until the app restarts. */
  getTimeZone(): string;
}

/** Returns the current instant in ISO 8601 format. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getNow()).toISOString();
}
