import { useEffect, useState } from 'react';
import { getAssetPath } from '../files/assetPaths';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectAssetTransfer,
  type AssetTransfer,
} from '../store/selectors/sync';
import { retryAssetTransfer } from '../store/thunks/sync';
import { useActionRunner } from './useActionRunner';

type LocalProblem = 'missing' | 'unreadable';

export type FileStatus = AssetTransfer | LocalProblem;

/** `status` is null when there is nothing to report. */
export function useFileStatus(assetId: string) {
  const { fileStore } = useServices();
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  const transfer = useAppSelector(state => selectAssetTransfer(state, assetId));
  const [localProblem, setLocalProblem] = useState<LocalProblem | null>(null);

  useEffect(() => {
    if (transfer) {
      return;
    }
    let isCurrent = true;
    fileStore.getFileInfo(getAssetPath(fileStore, assetId)).then(
      info => isCurrent && setLocalProblem(info ? null : 'missing'),
      () => isCurrent && setLocalProblem('unreadable'),
    );
    return () => {
      isCurrent = false;
      setLocalProblem(null);
    };
  }, [assetId, fileStore, transfer]);

  const status: FileStatus | null = transfer ?? localProblem;
  return {
    status,
    hasProblem: ![null, 'uploading', 'downloading'].includes(status),
    canRetry: status === 'uploadFailed' || status === 'downloadFailed',
    retryTransfer: () =>
      runAction('retryAssetTransfer', () =>
        dispatch(retryAssetTransfer(assetId)),
      ),
  };
}
