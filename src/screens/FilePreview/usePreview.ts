import { useCallback, useEffect, useState } from 'react';
import type { FileReference } from '../../domain/fileReference';
import { loadPreview, type Preview } from '../../files/loadPreview';
import { useServices } from '../../services/ServicesContext';

export type PreviewState = Preview | { kind: 'loading' } | { kind: 'failed' };

/** Loads the preview once the file is on this device. */
export function usePreview(file: FileReference, isOnDevice: boolean) {
  const services = useServices();
  const [preview, setPreview] = useState<PreviewState>({ kind: 'loading' });
  const reportFailure = useCallback(() => setPreview({ kind: 'failed' }), []);

  useEffect(() => {
    if (isOnDevice) {
      loadPreview(services, file).then(setPreview, reportFailure);
    }
  }, [file, isOnDevice, reportFailure, services]);

  return { preview, reportFailure };
}
