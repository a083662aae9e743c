import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { ParamList, StackRoutes } from '../components/routes';

type StackRouter<TAction extends NavigationAction> = Router<
  StackNavigationState<ParamList<StackRoutes>>,
  TAction
>;

/**
 * Adds two rules to React Navigation's stack router:
 *
 * - `navigate` returns to a screen that is already in the stack, so none is ever mounted twice.
 * - `goBack` from a screen that is not on top does nothing, so a double tap closes one screen.
 */
export function overrideStackRouter<TAction extends NavigationAction>(
  router: StackRouter<TAction>,
): Partial<StackRouter<TAction>> {
  return {
    getStateForAction(state, action, options) {
      const { type, source, payload } = action;
      const isFromTopScreen = source === undefined || source === state.routes[state.index]?.key;
      if (type === 'GO_BACK' && !isFromTopScreen) return state;
      const nextAction =
        type === 'NAVIGATE' ? { ...action, payload: { ...payload, pop: true } } : action;
      return router.getStateForAction(state, nextAction, options);
    },
  };
}
