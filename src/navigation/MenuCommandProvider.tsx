import { uniq } from 'es-toolkit/array';
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityContext } from '../components/ActivityContext';
import {
  useIsOverlayOpen,
  useOverlay,
} from '../components/Overlay/OverlayContext';
import {
  MenuCommandContext,
  type RegisterCommand,
} from '../hooks/useMenuCommand';
import type { MenuCommand } from '../services/MenuCommands';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/selectors/lock';

interface Registration {
  command: MenuCommand;
  handler: () => void;
}

interface MenuCommandProviderProps {
  children: ReactNode;
}

/** Connects the menu bar and keyboard shortcuts to `useMenuCommand`. */
export function MenuCommandProvider({ children }: MenuCommandProviderProps) {
  const { t } = useTranslation();
  const { menuCommands } = useServices();
  const { closeTopLayer } = useOverlay();
  const recordActivity = useContext(ActivityContext);
  const isOverlayOpen = useIsOverlayOpen();
  const isLocked = useAppSelector(selectIsLocked);
  const [registrations, setRegistrations] = useState<Registration[]>([]);

  const registerCommand = useCallback<RegisterCommand>((command, handler) => {
    const registration = { command, handler };
    setRegistrations(current => [registration, ...current]);
    return () =>
      setRegistrations(current =>
        current.filter(entry => entry !== registration),
      );
  }, []);

  const activeRegistrations = useMemo((): Registration[] => {
    if (isLocked) {
      return [];
    }
    return isOverlayOpen
      ? [
          { command: 'cancel', handler: closeTopLayer },
          ...registrations.filter(({ command }) => command === 'lock'),
        ]
      : registrations;
  }, [closeTopLayer, isLocked, isOverlayOpen, registrations]);

  const handleCommand = useEffectEvent((command: MenuCommand) => {
    const registration = activeRegistrations.find(
      entry => entry.command === command,
    );
    if (registration) {
      recordActivity();
      registration.handler();
    }
  });

  useEffect(
    () => menuCommands.subscribeToCommand(command => handleCommand(command)),
    [menuCommands],
  );
  useEffect(
    () => menuCommands.setTitles(t('shell.menu', { returnObjects: true })),
    [menuCommands, t],
  );
  useEffect(
    () =>
      menuCommands.setEnabledCommands(
        uniq(activeRegistrations.map(({ command }) => command)),
      ),
    [activeRegistrations, menuCommands],
  );

  return (
    <MenuCommandContext value={registerCommand}>{children}</MenuCommandContext>
  );
}
