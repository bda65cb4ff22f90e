import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP', 'REPLACE'];

/**
 * A router override that lets a screen close only itself. By default the top screen closes, whichever
 * one asked, so a double tap or a write that ends after the user has left would close a second one.
 */
export function ignoreStaleActions<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isStale = !!action.source && action.source !== state.routes[state.index]?.key;
      return isStale && CLOSING_ACTION_TYPES.includes(action.type)
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}
