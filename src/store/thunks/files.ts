import { stageIcon } from '../../files/stageFile';
import { logFailure } from '../../services/logFailure';
import type { Services } from '../../services/Services';
import type { AppThunk } from '../store';
import { updateLicenses } from './licenses';

export interface IconMatch {
  licenseId: string;
  bundlePath: string;
}

/** Resolves to null on failure, so that the other applications still count. */
async function stageApplicationIcon(
  services: Services,
  { licenseId, bundlePath }: IconMatch,
): Promise<string | null> {
  try {
    const path = await services.installedApplications.exportIcon(bundlePath);
    return path === null ? null : await stageIcon(services, path);
  } catch (error) {
    logFailure(services.logger, 'stageApplicationIcon', error, licenseId);
    return null;
  }
}

/** Resolves to the number of icons found. An existing icon is never replaced. */
export function fillMissingIcons(
  matches: readonly IconMatch[],
): AppThunk<Promise<number>> {
  return async (dispatch, _getState, services) => {
    const assetIdsByLicenseId = new Map<string, string>();
    for (const match of matches) {
      const assetId = await stageApplicationIcon(services, match);
      if (assetId) {
        assetIdsByLicenseId.set(match.licenseId, assetId);
      }
    }
    await dispatch(
      updateLicenses(
        [...assetIdsByLicenseId.keys()],
        ({ id, iconAssetId }) => ({
          iconAssetId: iconAssetId ?? assetIdsByLicenseId.get(id),
        }),
      ),
    );
    return assetIdsByLicenseId.size;
  };
}
