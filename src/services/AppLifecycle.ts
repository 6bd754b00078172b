/**
 * `background` includes being behind another app on Mac. A system prompt such
 * as Face ID is not a change of state.
 */
export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
}
