import { countWaitingChanges } from '../database/outboxRepository';
import { logFailure } from '../services/logFailure';
import type { Services } from '../services/Services';
import { createSyncSession } from './createSyncSession';
import type { SyncListener, SyncServices } from './syncContext';
import {
  isPaused,
  isStopped,
  type SyncStatus,
  type SyncSummary,
} from './syncStatus';
import { readAssetTransfers, registerPresentFiles } from './transferStatus';

/** Lets a run of edits share one push. */
export const EDIT_DELAY_MS = 1000;

type EngineServices = SyncServices &
  Pick<Services, 'appLifecycle' | 'connectivity' | 'device'>;

export interface EngineListener extends SyncListener {
  onSummaryChanged(summary: Partial<SyncSummary>): void;
}

/** Starts syncing: decides when cycles run, one at a time, and reports them. */
export function startSyncEngine(
  services: EngineServices,
  listener: EngineListener,
) {
  const { appLifecycle, clock, connectivity, database, logger } = services;
  let status: SyncStatus = 'starting';
  let isConnected = true;
  let isStarted = true;
  let isCycleRunning = false;
  let isCycleRequested = false;
  let throttleEndUptimeMs = 0;
  let cancelTimeout: (() => void) | undefined;

  const session = createSyncSession(
    { services, listener, onWorkFound: showProgress },
    () => isConnected,
  );

  function setStatus(nextStatus: SyncStatus) {
    status = nextStatus;
    listener.onSummaryChanged(
      status === 'synced'
        ? { status, lastSyncedAt: clock.getTimeMs() }
        : { status },
    );
  }

  /** A failure stays on screen while it is retried, instead of flickering. */
  function showProgress() {
    if (!['syncing', 'full', 'retrying'].includes(status)) {
      setStatus('syncing');
    }
  }

  async function reportPendingWork() {
    try {
      await registerPresentFiles(services);
      const isMissingOnly = status === 'starting' || isStopped(status);
      const { transfers, waitingChangeCount } = await database.runTransaction(
        async transaction => ({
          transfers: await readAssetTransfers(transaction, { isMissingOnly }),
          waitingChangeCount: await countWaitingChanges(transaction),
        }),
      );
      listener.onTransfersLoaded(transfers);
      listener.onSummaryChanged({ waitingChangeCount });
    } catch (error) {
      logFailure(logger, 'reportPendingWork', error);
    }
  }

  function scheduleCycle(delayMs: number) {
    cancelTimeout?.();
    cancelTimeout = clock.scheduleTimeout(requestCycle, delayMs);
  }

  /** A Mac window stays visible behind another app, so it keeps polling. */
  function shouldPoll(): boolean {
    return (
      isConnected &&
      (services.device.isMac || appLifecycle.getState() === 'foreground')
    );
  }

  async function runCycle() {
    cancelTimeout?.();
    isCycleRunning = true;
    isCycleRequested = false;
    const result = await session.attemptCycle();
    throttleEndUptimeMs = clock.getUptimeMs() + (result.retryAfterMs ?? 0);
    setStatus(result.status);
    await reportPendingWork();
    isCycleRunning = false;
    if (isCycleRequested) {
      requestCycle();
    } else if (isStarted && shouldPoll()) {
      scheduleCycle(result.nextDelayMs);
    }
  }

  function requestCycle() {
    if (!isStarted) {
      return;
    }
    const throttleMs = throttleEndUptimeMs - clock.getUptimeMs();
    if (isCycleRunning) {
      isCycleRequested = true;
    } else if (throttleMs > 0) {
      scheduleCycle(throttleMs);
    } else {
      void runCycle();
    }
  }

  function syncNow() {
    session.clearAssetBackoff();
    if (throttleEndUptimeMs <= clock.getUptimeMs() && !isPaused(status)) {
      setStatus(status === 'off' ? 'starting' : 'syncing');
    }
    requestCycle();
  }

  const unsubscribeFunctions = [
    connectivity.subscribeToConnection(nextIsConnected => {
      if (nextIsConnected !== isConnected) {
        isConnected = nextIsConnected;
        session.clearAssetBackoff();
        requestCycle();
      }
    }),
    // Leaving the foreground also syncs, to send an edit before suspension.
    appLifecycle.subscribeToState(requestCycle),
  ];
  void reportPendingWork();
  requestCycle();

  return {
    syncNow,

    /** Call it after each commit of local changes. */
    handleLocalChange() {
      void reportPendingWork();
      if (isCycleRunning) {
        isCycleRequested = true;
      } else {
        scheduleCycle(EDIT_DELAY_MS);
      }
    },

    /** Ends a pause: the library goes to the account that is signed in. */
    approveUpload() {
      session.approveUpload();
      setStatus('syncing');
      requestCycle();
    },

    /** A running cycle still finishes. */
    stopEngine() {
      isStarted = false;
      cancelTimeout?.();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    },
  };
}
