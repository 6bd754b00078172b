import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import type { MenuCommand } from '../services/MenuCommands';

/** Adds a handler and returns its removal function. The newest handler runs. */
export type RegisterCommand = (
  command: MenuCommand,
  handler: () => void,
) => () => void;

export const MenuCommandContext = createContext<RegisterCommand | null>(null);

/** Unlike `useIsFocused`, this works outside a screen, where it is true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Enables a menu bar and keyboard command while its screen is focused. */
export function useMenuCommand(
  command: MenuCommand,
  handler: () => void,
  isEnabled = true,
): void {
  const registerCommand = useContext(MenuCommandContext);
  const isActive = useIsScreenFocused() && isEnabled;
  // In React 19.2, useEffectEvent keeps its first closure inside memo().
  const latestHandler = useRef(handler);

  useEffect(() => {
    latestHandler.current = handler;
  });
  useEffect(
    () =>
      isActive
        ? registerCommand?.(command, () => latestHandler.current())
        : undefined,
    [command, isActive, registerCommand],
  );
}
