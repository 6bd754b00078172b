import fc from 'fast-check';
import { createFakeCloud } from '../../dev/fakes/fakeCloud';
import { selectLicense } from '../../src/store/selectors/library';
import {
  syncRequested,
  uploadApproved,
} from '../../src/store/slices/syncSlice';
import { commitLocalChanges } from '../../src/store/thunks/commitLocalChanges';
import {
  loadRevisions,
  purgeDeletedLicenses,
  restoreDeletedLicenses,
  restoreRevision,
} from '../../src/store/thunks/history';
import {
  deleteLicenses,
  recordLicenseAccess,
} from '../../src/store/thunks/licenses';
import { buildCategory, buildLicense } from '../support/builders';
import { createSimulatedDevice } from './simulatedDevice';
import { addFile, flushTasks } from './syncDevice';
import { createVersionLedger } from './versionLedger';

const ACTION_COUNT = 120;
const LICENSE_IDS = ['first', 'second', 'third'];
const CLOCK_OFFSETS_MS = [0, 0, 1, -1000, 60_000, -86_400_000, 86_400_000];
const FAILURES = [
  ['offline'],
  ['refused'],
  ['slow'],
  ['rateLimited'],
  ['serverError'],
  ['partialFailure'],
  ['lostAcknowledgment'],
  ['lostAcknowledgment', 'putAsset'],
  ['serverError', 'getAsset'],
];

const pickItem = (items, number) => items[number % items.length];

function saveRecord(device, type, payload) {
  return device.dispatch(
    commitLocalChanges(() => [{ type, id: payload.id, payload }]),
  );
}

/** Also creates the license, or brings it back as an open editor would. */
function editLicense(device, id, fields = {}) {
  const license = selectLicense(device.getState(), id) ?? buildLicense({ id });
  const name = device.services.createUuid();
  return saveRecord(device, 'license', { ...license, name, ...fields });
}

async function runSteps({ clouds, ledger }, device, stepCount) {
  for (let index = 0; index < stepCount && device.hasWaitingStep(); index++) {
    await device.runStep();
    await ledger.checkNewConflicts(device);
    clouds.forEach(ledger.checkCloudWrites);
  }
}

/** Each is [weight, action]. `number` is random, and `id` is a license id. */
const LICENSE_ACTIONS = {
  edit: [20, ({ device, id }) => editLicense(device, id)],
  attach: [
    6,
    async ({ device, id }) => {
      const file = await addFile(device.services, device.services.createUuid());
      await editLicense(device, id, { attachments: [file] });
    },
  ],
  delete: [5, ({ device, id }) => device.dispatch(deleteLicenses([id]))],
  undelete: [
    3,
    ({ device, id }) => device.dispatch(restoreDeletedLicenses([id])),
  ],
  purge: [
    3,
    ({ device, id, purgedIds }) => {
      if (!selectLicense(device.getState(), id)) {
        purgedIds.add(id);
      }
      return device.dispatch(purgeDeletedLicenses([id]));
    },
  ],
  restoreRevision: [
    3,
    async ({ device, id, number }) => {
      const revisions = await device.dispatch(loadRevisions(id));
      if (revisions.length > 0) {
        await device.dispatch(restoreRevision(pickItem(revisions, number).id));
      }
    },
  ],
};

const OTHER_ACTIONS = {
  sync: [
    50,
    async ({ device, number, ...world }) => {
      device.dispatch(syncRequested());
      await flushTasks();
      await runSteps(world, device, 1 + (number % 14));
    },
  ],
  editOffline: [
    1,
    async ({ device, id, ledger }) => {
      for (let index = 0; index < 35; index++) {
        await ledger.recordSave(device, id, () => editLicense(device, id));
      }
    },
  ],
  open: [2, ({ device, id }) => device.dispatch(recordLicenseAccess(id))],
  editCategory: [
    2,
    ({ device, id, number }) =>
      saveRecord(device, 'category', buildCategory({ id, sortIndex: number })),
  ],
  restart: [6, ({ device, number }) => device.restart(number % 4)],
  advanceTime: [
    8,
    ({ devices, number }) =>
      devices.forEach(({ services }) =>
        services.clock.advanceTime(number * 60),
      ),
  ],
  setClock: [
    2,
    ({ device: { services }, number }) =>
      services.clock.setTime(
        services.clock.getTimeMs() + pickItem(CLOCK_OFFSETS_MS, number),
      ),
  ],
  fail: [
    8,
    ({ device, number }) =>
      device.services.syncStore.failNext(...pickItem(FAILURES, number)),
  ],
  setConnected: [
    3,
    ({ device, number }) =>
      device.services.connectivity.setConnected(number % 3 > 0),
  ],
  setFull: [2, ({ clouds, number }) => clouds[0].setFull(number % 3 === 0)],
  expireTokens: [1, ({ clouds }) => clouds[0].expireTokens()],
  removeZone: [
    1,
    ({ clouds, number }) =>
      clouds[0].removeZone(pickItem(['zoneMissing', 'zoneDeleted'], number)),
  ],
  switchAccount: [
    2,
    ({ device: { services }, clouds: [main, other], number }) => {
      const cloud = pickItem([main, main, other, null], number);
      if (cloud) {
        services.syncStore.signIn(services.fileStore, cloud);
      } else {
        services.syncStore.signOut();
      }
    },
  ],
  approveUpload: [5, ({ device }) => device.dispatch(uploadApproved())],
};

const ACTIONS = { ...LICENSE_ACTIONS, ...OTHER_ACTIONS };

const planArbitrary = fc.record({
  clockOffsetsMs: fc.array(fc.constantFrom(...CLOCK_OFFSETS_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  actions: fc.array(
    fc.record({
      name: fc.oneof(
        ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
          arbitrary: fc.constant(name),
          weight,
        })),
      ),
      deviceIndex: fc.nat(2),
      id: fc.constantFrom(...LICENSE_IDS),
      number: fc.nat(1000),
    }),
    { minLength: ACTION_COUNT, maxLength: ACTION_COUNT },
  ),
});

async function runAction(world, { name, deviceIndex, id, number }) {
  const device = world.devices[deviceIndex];
  const [, performAction] = ACTIONS[name];
  const action = () => performAction({ ...world, device, id, number });
  await (name in LICENSE_ACTIONS
    ? world.ledger.recordSave(device, id, action)
    : action());
  await flushTasks();
  await world.ledger.checkNewConflicts(device);
  world.clouds.forEach(world.ledger.checkCloudWrites);
}

/** Ends all failures, and lets the devices poll until they are quiet. */
async function settleDevices(world) {
  const [cloud] = world.clouds;
  cloud.setFull(false);
  for (const { services } of world.devices) {
    services.syncStore.clearFailures();
    services.syncStore.signIn(services.fileStore, cloud);
    services.connectivity.setConnected(true);
  }
  for (let roundIndex = 0; roundIndex < 6; roundIndex++) {
    for (const device of world.devices) {
      device.dispatch(uploadApproved());
      device.services.clock.advanceTime(600_000);
      await flushTasks();
      await runSteps(world, device, 1000);
    }
  }
}

/** Plays the random history of `seed` on three devices, then settles them. */
export async function runSimulation(seed) {
  const [plan] = fc.sample(planArbitrary, { seed, numRuns: 1, unbiased: true });
  const clouds = ['main', 'other'].map(accountId =>
    createFakeCloud({ accountId, pageSize: 3, maxBatchSize: 3 }),
  );
  const devices = [];
  for (const [index, clockOffsetMs] of plan.clockOffsetsMs.entries()) {
    const name = `device${index}`;
    devices.push(
      await createSimulatedDevice({ name, cloud: clouds[0], clockOffsetMs }),
    );
  }
  const ledger = createVersionLedger();
  const world = { clouds, devices, ledger, purgedIds: new Set() };

  for (const action of plan.actions) {
    await runAction(world, action);
  }
  await settleDevices(world);
  return world;
}
