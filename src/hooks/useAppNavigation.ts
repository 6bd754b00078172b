import {
  CommonActions,
  useNavigation,
  type NavigationProp,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { ListScope } from '../domain/listScope';
import type { RouteParameters } from '../navigation/routes';
import { useAppDispatch } from '../store/hooks';
import { listReset } from '../store/slices/listSlice';

type RouteArguments = {
  [Name in keyof RouteParameters]: undefined extends RouteParameters[Name]
    ? [name: Name, params?: RouteParameters[Name]]
    : [name: Name, params: RouteParameters[Name]];
}[keyof RouteParameters];

/** Works in screens and in the columns beside the stack. */
export function useAppNavigation() {
  const navigation = useNavigation<NavigationProp<RouteParameters>>();
  const dispatch = useAppDispatch();

  return useMemo(() => {
    /** Replaces everything above Home. A changed form asks first. */
    function openRoute(...[name, params]: RouteArguments) {
      navigation.dispatch(state => {
        const homeRoutes = state.routes.slice(0, 1);
        const routes =
          name === 'Home' ? homeRoutes : [...homeRoutes, { name, params }];
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    }

    return {
      openRoute,
      /** Opens a screen above the current one. */
      pushRoute(...[name, params]: RouteArguments) {
        navigation.dispatch(CommonActions.navigate(name, params));
      },
      /** Shows the list with exactly the licenses of `scope`. */
      openList(scope: ListScope) {
        dispatch(listReset(scope));
        openRoute('Home');
      },
    };
  }, [dispatch, navigation]);
}
