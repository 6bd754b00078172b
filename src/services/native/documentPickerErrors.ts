import { errorCodes } from '@react-native-documents/picker';
import { getErrorCode } from '../../domain/errors';

/** A second request while a picker is open counts as cancelled too. */
export function isPickerCancellation(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS
  );
}
