import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { CodedError, getErrorCode } from '../../domain/errors';

/** NSFileWriteOutOfSpaceError and ENOSPC, as react-native-fs reports them. */
const OUT_OF_SPACE_CODES = ['NSCocoaErrorDomain:640', 'NSPOSIXErrorDomain:28'];

/** The file system refuses writes before its free space reaches zero. */
const RESERVED_BYTES = 1_000_000;

/**
 * Runs `write`, and rejects with the code `diskFull` if it ran out of space.
 * The Expo and ZIP libraries have no code for that, so the free space is
 * compared with `sizeBytes` after a failure.
 */
export async function detectFullDisk<Result>(
  write: () => Result | Promise<Result>,
  sizeBytes = 0,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const isDiskFull =
      OUT_OF_SPACE_CODES.includes(getErrorCode(error)) ||
      (await getFSInfo()).freeSpace < sizeBytes + RESERVED_BYTES;
    throw isDiskFull
      ? new CodedError('diskFull', 'No space left on device', { cause: error })
      : error;
  }
}
