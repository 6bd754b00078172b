export function ConflictNotice(_props: { licenseId?: string }) {
  return null;
}
