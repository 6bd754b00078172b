import { requireNativeModule } from 'expo';
import type { InstalledApplications } from '../InstalledApplications';
import { getLastPathComponent } from './fileUri';

/** The sandbox may read this directory, but not ~/Applications. */
const APPLICATIONS_DIRECTORY = '/Applications';
const ICON_SIDE_PIXELS = 256;

/** Each export resolves to the path of a temporary PNG, or null. */
interface InstalledApplicationsModule {
  listBundlePaths(directory: string): Promise<string[]>;
  exportThumbnail(path: string, sidePixels: number): Promise<string | null>;
  exportIconFile(path: string, sidePixels: number): Promise<string | null>;
}

export function createInstalledApplications(
  isMac: boolean,
): InstalledApplications {
  const nativeModule = requireNativeModule<InstalledApplicationsModule>(
    'InstalledApplications',
  );

  return {
    async listApplications() {
      if (!isMac) {
        return [];
      }
      const paths = await nativeModule.listBundlePaths(APPLICATIONS_DIRECTORY);
      return paths.map(bundlePath => ({
        name: getLastPathComponent(bundlePath).replace(/\.app$/, ''),
        bundlePath,
      }));
    },

    // Quick Look comes first: it also finds icons that are only in Assets.car.
    exportIcon: async bundlePath =>
      (await nativeModule.exportThumbnail(bundlePath, ICON_SIDE_PIXELS)) ??
      (await nativeModule.exportIconFile(bundlePath, ICON_SIDE_PIXELS)) ??
      null,
  };
}
