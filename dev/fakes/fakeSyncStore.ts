import type { SyncStore } from '../../src/services/SyncStore';

/** Without arguments, the device has no cloud account. */
export function createFakeSyncStore(): SyncStore {
  return { getAccountStatus: async () => ({ status: 'unavailable' }) };
}
