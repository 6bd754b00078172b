import type { Settings } from '../domain/settings';
import { useAppDispatch } from '../store/hooks';
import { updateSetting } from '../store/thunks/settings';
import { useActionRunner } from './useActionRunner';

/** Returns a function that stores a setting, and shows a failure to do so. */
export function useUpdateSetting() {
  const dispatch = useAppDispatch();
  const runAction = useActionRunner();
  return <Name extends keyof Settings>(name: Name, value: Settings[Name]) =>
    runAction('updateSetting', () => dispatch(updateSetting(name, value)));
}
