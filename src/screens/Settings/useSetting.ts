import type { Settings } from '../../domain/settings';
import { useUpdateSetting } from '../../hooks/useUpdateSetting';
import { useAppSelector } from '../../store/hooks';

/** Returns the `value` and `onChange` props of a setting's row. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const updateSetting = useUpdateSetting();
  return {
    value: useAppSelector(state => state.settings[name]),
    onChange: (value: Settings[Name]) => updateSetting(name, value),
  };
}
