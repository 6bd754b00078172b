import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { startSync } from '../../src/store/thunks/sync';
import { launchStore } from '../support/launchStore';
import { flushTasks } from './syncDevice';

const REQUEST_METHODS = [
  'getAccountStatus',
  'createZone',
  'pullChanges',
  'pushChanges',
  'putAsset',
  'getAsset',
  'deleteAssets',
];

/**
 * One run of the app. Each request waits for a step before it is sent, and for
 * another before its response arrives.
 */
async function launchProcess(services) {
  const waitingSteps = [];
  const waitForStep = () => new Promise(resolve => waitingSteps.push(resolve));
  let remainingTransactionCount = Infinity;

  const syncStore = Object.fromEntries(
    REQUEST_METHODS.map(method => [
      method,
      async (...parameters) => {
        await waitForStep();
        return services.syncStore[method](...parameters).finally(waitForStep);
      },
    ]),
  );
  const database = {
    runTransaction: work =>
      remainingTransactionCount-- > 0
        ? services.database.runTransaction(work)
        : new Promise(() => undefined),
  };
  const { store } = await launchStore({
    services: { ...services, syncStore, database },
  });
  const stopSync = store.dispatch(startSync());
  await flushTasks();

  return {
    store,
    waitingSteps,
    stopSync,
    crashAfterTransactions(transactionCount) {
      remainingTransactionCount = transactionCount;
    },
  };
}

/** A device whose sync advances only through `runStep`. */
export async function createSimulatedDevice({ name, cloud, clockOffsetMs }) {
  let uuidCount = 0;
  const services = createFakeServices({
    clock: createFakeClock(Date.UTC(2027, 0, 10) + clockOffsetMs),
    createUuid: () => `${name}-${++uuidCount}`,
  });
  services.syncStore.signIn(services.fileStore, cloud);
  let appProcess = await launchProcess(services);

  async function runStep() {
    appProcess.waitingSteps.shift()?.();
    await flushTasks();
  }

  return {
    name,
    services,
    runStep,
    dispatch: action => appProcess.store.dispatch(action),
    getState: () => appProcess.store.getState(),
    hasWaitingStep: () => appProcess.waitingSteps.length > 0,

    /** The process dies during its next step, after `transactionCount`. */
    async restart(transactionCount) {
      appProcess.stopSync();
      appProcess.crashAfterTransactions(transactionCount);
      await runStep();
      appProcess = await launchProcess(services);
    },
  };
}
