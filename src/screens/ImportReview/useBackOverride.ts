import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isActive`, Back and a swipe back call `onBack` instead of closing the
 * screen. Opening another destination still closes it.
 */
export function useBackOverride(isActive: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? onBack()
      : navigation.dispatch(action),
  );
}
