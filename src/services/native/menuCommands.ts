import { requireNativeModule } from 'expo';
import type { MenuCommand, MenuCommands } from '../MenuCommands';
import {
  commandDefinitions,
  type CommandDefinition,
} from './commandDefinitions';

interface MenuCommandsModule {
  setCommands(
    licenseMenuTitle: string,
    commands: (CommandDefinition & { id: MenuCommand; title: string })[],
  ): void;
  setEnabledIds(ids: MenuCommand[]): void;
  addListener(
    eventName: 'onCommand',
    listener: (event: { id: MenuCommand }) => void,
  ): { remove(): void };
}

export function createMenuCommands(): MenuCommands {
  const nativeModule = requireNativeModule<MenuCommandsModule>('MenuCommands');

  return {
    setTitles(titles) {
      const ids = Object.keys(commandDefinitions) as MenuCommand[];
      nativeModule.setCommands(
        titles.licenseMenu,
        ids.map(id => ({ id, title: titles[id], ...commandDefinitions[id] })),
      );
    },

    setEnabledCommands: commands => nativeModule.setEnabledIds(commands),

    subscribeToCommand(listener) {
      const subscription = nativeModule.addListener('onCommand', ({ id }) =>
        listener(id),
      );
      return () => subscription.remove();
    },
  };
}
