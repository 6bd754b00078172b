import { getAssetPath } from '../files/assetPaths';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectAssetTransfer } from '../store/selectors/sync';

const REMOTE_ONLY_TRANSFERS = ['downloading', 'downloadFailed', 'unavailable'];

/** Returns undefined until the asset has arrived on this device. */
export function useAssetUri(assetId: string | null): string | undefined {
  const { fileStore } = useServices();
  const isRemoteOnly = useAppSelector(
    state =>
      assetId !== null &&
      REMOTE_ONLY_TRANSFERS.includes(selectAssetTransfer(state, assetId) ?? ''),
  );
  return assetId === null || isRemoteOnly
    ? undefined
    : fileStore.getFileUri(getAssetPath(fileStore, assetId));
}
