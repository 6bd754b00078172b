import { getAssetPath } from '../../src/files/assetPaths';
import { seedLibrary } from '../support/builders';
import { launchStore } from '../support/launchStore';
import { listStoredPaths } from '../support/transfer';
import {
  createFailureInjector,
  createRepeatableServices,
  FAILURE_MODES,
} from './failureInjection';
import { indexLibrary, readStoredState } from './libraryState';
import { LOCAL_SCENARIOS } from './localScenarios';

async function runScenario(prepareScenario, failure) {
  const services = createRepeatableServices('device');
  await seedLibrary(services, {});
  const injector = createFailureInjector(services);
  const { store, action } = await prepareScenario(injector.services);
  const before = await readStoredState(services);

  const { error, operations } = await injector.runAction(action, failure);

  const after = await readStoredState(services);
  const displayedLibrary = indexLibrary(store.getState().library);
  await launchStore({ services });
  const unusedPaths = listStoredPaths(services, '/').filter(
    path =>
      !path.startsWith('/external/') &&
      !Object.keys(after.files).some(
        id => path === getAssetPath(services.fileStore, id),
      ),
  );
  const outcome = {
    stored: after,
    displayedLibrary,
    storedAfterRelaunch: await readStoredState(services),
    unusedPathsAfterRelaunch: unusedPaths,
  };
  return { before, after, error, operations, outcome };
}

function buildExpectedOutcome(state) {
  return {
    stored: state,
    displayedLibrary: state.library,
    storedAfterRelaunch: state,
    unusedPathsAfterRelaunch: [],
  };
}

describe.each(Object.entries(LOCAL_SCENARIOS))('%s', (_title, prepare) => {
  let reference;

  beforeAll(async () => {
    reference = await runScenario(prepare, null);
  });

  test('changes the library and stores every file when nothing fails', () => {
    const { before, after, error, outcome } = reference;

    expect(error).toBeNull();
    expect(after).not.toEqual(before);
    expect(Object.values(after.files)).not.toContain(null);
    expect(outcome).toEqual(buildExpectedOutcome(after));
  });

  test.each(FAILURE_MODES)(
    'either completes, or rejects and changes nothing, on any %s',
    async mode => {
      for (const [index, operation] of reference.operations.entries()) {
        const { error, outcome } = await runScenario(prepare, { index, mode });

        const expectedState = error ? reference.before : reference.after;
        expect({ index, operation, ...outcome }).toEqual({
          index,
          operation,
          ...buildExpectedOutcome(expectedState),
        });
      }
    },
  );
});
