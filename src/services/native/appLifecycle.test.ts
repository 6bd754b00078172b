import { emitAppState } from '../../../test/native/emitAppState';
import { createAppLifecycle } from './appLifecycle';
import { createSystemPrompt } from './systemPrompt';

const mockModule = { addListener: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

function emitMacActivation(isActive: boolean) {
  mockModule.addListener.mock.lastCall[1]({ isActive });
}

function recordStates() {
  const systemPrompt = createSystemPrompt();
  const lifecycle = createAppLifecycle(systemPrompt);
  const states: string[] = [];
  const unsubscribe = lifecycle.subscribeToState(state => states.push(state));
  return { lifecycle, states, systemPrompt, unsubscribe };
}

test('reports leaving the app and returning once each', () => {
  const { states } = recordStates();

  (['inactive', 'background', 'inactive', 'active'] as const).forEach(
    emitAppState,
  );

  expect(states).toEqual(['background', 'foreground']);
});

test('ignores the inactive state of a Face ID prompt', () => {
  const { states } = recordStates();

  emitAppState('inactive');
  emitAppState('active');

  expect(states).toEqual([]);
});

test('is in the background behind another app on Mac', () => {
  const { lifecycle } = recordStates();

  emitMacActivation(false);

  expect(lifecycle.getState()).toBe('background');
});

test('ignores the loss of activation to the Touch ID prompt on Mac', async () => {
  const { states, systemPrompt } = recordStates();

  await systemPrompt.trackPrompt(async () => emitMacActivation(false));
  emitMacActivation(true);

  expect(states).toEqual([]);
});

test('stops reporting after unsubscribing', () => {
  const { states, unsubscribe } = recordStates();

  unsubscribe();
  emitAppState('background');

  expect(states).toEqual([]);
});
