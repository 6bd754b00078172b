import { isCurrency } from '../../domain/money';
import { settingsSchema, type Settings } from '../../domain/settings';
import { settingsChanged } from '../slices/settingsSlice';
import type { AppThunk } from '../store';

// One item per setting, so that two writes never overwrite each other.
const getStorageKey = (name: string) => `settings.${name}`;

/** Rejects on a read error, since the defaults would turn the lock off. */
export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, settingsStorage }) => {
    const values: Record<string, unknown> = {
      defaultCurrency: device.getPreferredCurrencies().find(isCurrency),
    };
    await Promise.all(
      Object.keys(settingsSchema.shape).map(async name => {
        const json = await settingsStorage.getItem(getStorageKey(name));
        if (json !== null) {
          values[name] = JSON.parse(json);
        }
      }),
    );
    dispatch(settingsChanged(settingsSchema.parse(values)));
  };
}

export function updateSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { settingsStorage }) => {
    await settingsStorage.setItem(getStorageKey(name), JSON.stringify(value));
    dispatch(settingsChanged({ [name]: value }));
  };
}
