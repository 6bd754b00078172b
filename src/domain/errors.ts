/** An expected failure. Callers branch on `code`, and logs record only it. */
export class CodedError extends Error {
  constructor(
    readonly code: string,
    message: string,
    options?: { cause?: unknown },
  ) {
    super(message);
    Object.assign(this, options);
  }
}

/** Returns a value that is safe to log: the error's code, else its name. */
export function getErrorCode(error: unknown): string {
  if (typeof error !== 'object' || error === null) {
    return 'unknown';
  }
  if ('code' in error) {
    return String(error.code);
  }
  return 'name' in error ? String(error.name) : 'unknown';
}
