import type { LinkingOptions, NavigationState, PartialState } from '@react-navigation/native';
import type { RouteList } from '@/state/routes';

type State = NavigationState | PartialState<NavigationState>;

const shownRoute = ({ routes, index }: State): State['routes'][number] | undefined =>
  routes[index ?? routes.length - 1];

/**
 * Keeps the place in the address's query, so that back, forward and reload work on any static
 * host and under any path. Phones have no addresses.
 */
export function browserLinking(isScreen: (name: string) => boolean): LinkingOptions<RouteList> {
  return {
    prefixes: [],
    getPathFromState(state) {
      const [home] = state.routes;
      const tab =
        (home?.state && shownRoute(home.state)?.name) ??
        (home?.params as { screen?: string } | undefined)?.screen;
      const top = shownRoute(state);
      const fields = {
        tab: tab === 'Timeline' ? undefined : tab,
        ...(top !== home && { screen: top?.name, ...top?.params }),
      };
      const query = new URLSearchParams(
        Object.entries(fields).filter(
          (field): field is [string, string] => typeof field[1] === 'string',
        ),
      ).toString();
      return location.pathname + (query && `?${query}`);
    },
    getStateFromPath(path) {
      const {
        tab = 'Timeline',
        screen = '',
        ...params
      } = Object.fromEntries(new URLSearchParams(path.split('?')[1]));
      const home = { name: 'Home', state: { routes: [{ name: tab }] } };
      return { routes: isScreen(screen) ? [home, { name: screen, params }] : [home] };
    },
    // Without an action the whole state is set, which also drops the screens above.
    getActionFromState: () => undefined,
  };
}
