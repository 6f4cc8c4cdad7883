/** Drizzle wraps the driver's error in one whose message holds the query and its values. */
export function rootCause(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

function codeOf(error: unknown): string {
  return String((rootCause(error) as { code?: unknown }).code ?? '');
}

// SQLSTATE classes: 08 connection, 53 out of resources, 57 shut down or cancelled; 25006 is a read-only standby.
const OUTAGE_CODE = /^(08...|53...|57...|25006|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN))$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|timeout expired|not queryable/;

export function isDatabaseOutage(error: unknown): boolean {
  return OUTAGE_CODE.test(codeOf(error)) || OUTAGE_MESSAGE.test(rootCause(error).message);
}

/** A value that PostgreSQL can't hold, such as a NUL character or a number out of range. */
export function isUnstorableValue(error: unknown): boolean {
  return /^22...$/.test(codeOf(error));
}

export function isMissingReference(error: unknown): boolean {
  return codeOf(error) === '23503';
}
