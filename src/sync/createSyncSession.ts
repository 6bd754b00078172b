import { logFailure } from '../services/logFailure';
import { SyncStoreError } from '../services/SyncStore';
import { getBackoffMs } from './backoff';
import { mergeSkippedRecords } from './incomingRecords';
import { runSyncCycle } from './runSyncCycle';
import type { SyncContext } from './syncContext';
import { hasErrorCode } from './syncFailures';
import type { SyncStatus } from './syncStatus';
import type { TransferSummary } from './transferAssets';

export const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2000;

export interface AttemptResult {
  status: SyncStatus;
  /** Until the next attempt, unless an event asks for one sooner. */
  nextDelayMs: number;
  /** No event may start an attempt before this delay has passed. */
  retryAfterMs?: number;
}

/** Runs cycles, and holds what they share: backoff and the user's approval. */
export function createSyncSession(
  context: SyncContext,
  isConnected: () => boolean,
) {
  const { clock, logger, syncStore } = context.services;
  let hasMergedSkippedRecords = false;
  let failureCount = 0;
  let pausedAccountId: string | null = null;
  let approvedAccountId: string | null = null;
  // Failed assets have their own backoff, so that records keep their interval.
  let assetFailureCount = 0;
  let assetRetryUptimeMs = 0;
  let isAssetQuotaExceeded = false;

  function recordAssetFailures(
    { errorCodes }: TransferSummary,
    includesFailedAssets: boolean,
  ) {
    if (errorCodes.length > 0) {
      assetFailureCount += 1;
      assetRetryUptimeMs =
        clock.getUptimeMs() + getBackoffMs(POLL_INTERVAL_MS, assetFailureCount);
      isAssetQuotaExceeded = errorCodes.includes('quotaExceeded');
    } else if (includesFailedAssets) {
      assetFailureCount = 0;
      isAssetQuotaExceeded = false;
    }
  }

  async function runCycle(): Promise<SyncStatus> {
    const account = await syncStore.getAccountStatus();
    if (account.status === 'unavailable') {
      return 'off';
    }
    if (!isConnected()) {
      return 'offline';
    }
    if (!hasMergedSkippedRecords) {
      await mergeSkippedRecords(context);
      hasMergedSkippedRecords = true;
    }

    const { accountId } = account;
    const isUploadApproved = accountId === approvedAccountId;
    const includesFailedAssets = clock.getUptimeMs() >= assetRetryUptimeMs;
    const result = await runSyncCycle(context, {
      accountId,
      isUploadApproved,
      includesFailedAssets,
    });
    if (result.outcome !== 'completed') {
      pausedAccountId = accountId;
      return result.outcome;
    }
    pausedAccountId = null;
    approvedAccountId = null;

    const { recordErrorCodes, transfers } = result;
    recordAssetFailures(transfers, includesFailedAssets);
    if (isAssetQuotaExceeded || recordErrorCodes.includes('quotaExceeded')) {
      return 'full';
    }
    if (transfers.hasMore) {
      return 'syncing';
    }
    return recordErrorCodes.length > 0 || assetFailureCount > 0
      ? 'retrying'
      : 'synced';
  }

  function getFailureStatus(error: unknown): SyncStatus {
    if (!isConnected()) {
      return 'offline';
    }
    if (hasErrorCode(error, 'quotaExceeded')) {
      return 'full';
    }
    return hasErrorCode(error, 'offline', 'refused') ? 'off' : 'retrying';
  }

  return {
    /** Never rejects. */
    async attemptCycle(): Promise<AttemptResult> {
      try {
        const status = await runCycle();
        failureCount = 0;
        const nextDelayMs = status === 'syncing' ? 0 : POLL_INTERVAL_MS;
        return { status, nextDelayMs };
      } catch (error) {
        logFailure(logger, 'sync', error);
        failureCount += 1;
        return {
          status: getFailureStatus(error),
          nextDelayMs: getBackoffMs(FIRST_RETRY_DELAY_MS, failureCount),
          retryAfterMs:
            error instanceof SyncStoreError ? error.retryAfterMs : undefined,
        };
      }
    },

    /** Applies only to the account that the pause asked about. */
    approveUpload() {
      approvedAccountId = pausedAccountId;
    },

    clearAssetBackoff() {
      assetRetryUptimeMs = 0;
    },
  };
}
