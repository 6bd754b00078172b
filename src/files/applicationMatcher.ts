import { foldText } from '../domain/foldText';
import type { InstalledApplication } from '../services/InstalledApplications';

export type ApplicationMatcher = (
  licenseName: string,
) => InstalledApplication | undefined;

function normalizeName(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

function removeVersion(name: string): string {
  return name.replace(/ v?\d+(\.\d+)*$/, '');
}

/**
 * Matches names without regard to case, accents and a trailing version number.
 * Among several versions of an application, the one that is named wins.
 */
export function createApplicationMatcher(
  applications: readonly InstalledApplication[],
): ApplicationMatcher {
  const byFullName = new Map<string, InstalledApplication>();
  const byBaseName = new Map<string, InstalledApplication>();
  for (const application of applications) {
    const name = normalizeName(application.name);
    byFullName.set(name, application);
    byBaseName.set(removeVersion(name), application);
  }

  return licenseName => {
    const name = normalizeName(licenseName);
    return byFullName.get(name) ?? byBaseName.get(removeVersion(name));
  };
}
