export const MAX_NAME_LENGTH = 200;
export const MAX_KEY_LENGTH = 2000;
export const MAX_KEY_COUNT = 4;
export const MAX_FILE_BYTES = 50_000_000;
/** Half of CloudKit's 1 MB record limit, which leaves room for the envelope. */
export const MAX_LICENSE_BYTES = 500_000;
export const REVISION_RETENTION_DAYS = 30;

/** Counts code points, so that an emoji is one character and not two. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || [...text].length <= maxLength;
}

export function isWithinLicenseSize(json: string): boolean {
  // A UTF-16 code unit takes at most 3 bytes in UTF-8.
  return (
    json.length * 3 <= MAX_LICENSE_BYTES ||
    new TextEncoder().encode(json).length <= MAX_LICENSE_BYTES
  );
}
