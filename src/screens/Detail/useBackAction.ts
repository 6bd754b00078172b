import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useMenuCommand } from '../../hooks/useMenuCommand';
import { useLayout } from '../../styles/layout';

/** Beside the list, the selected license has no screen to go back to. */
export function useBackAction(): (() => void) | undefined {
  const { goBack } = useNavigation();
  const isPhone = useLayout() === 'phone';
  const isListSelection = useNavigationState(
    state => state.routes[1]?.name === 'Detail',
  );
  const hasBackButton = isPhone || !isListSelection;

  useMenuCommand('cancel', goBack, hasBackButton);

  return hasBackButton ? goBack : undefined;
}
