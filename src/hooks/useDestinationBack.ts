import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../styles/layout';
import { useMenuCommand } from './useMenuCommand';

/**
 * For a screen that the sidebar opens. Returns its back action, which Escape
 * also runs, or undefined beside the sidebar, where it has none.
 */
export function useDestinationBack(): (() => void) | undefined {
  const { goBack } = useNavigation();
  const hasSidebar = useLayout() === 'sidebar';
  useMenuCommand('cancel', goBack, !hasSidebar);
  return hasSidebar ? undefined : goBack;
}
