import {type ParamListBase, type TabNavigationState, TabRouter} from '@react-navigation/native';

type State = TabNavigationState<ParamListBase>;

/** A section's `open` names the record that it shows beside its list. */
const hasPane = ({routes, index}: State): boolean =>
  Boolean(Reflect.get(routes[index]?.params ?? {}, 'open'));

/** The tab router, with an open pane as a step of its own, so that Back closes it. */
export const SectionRouter: typeof TabRouter = options => {
  const tabs = TabRouter(options);
  return {
    ...tabs,
    getStateForAction(state, action, config) {
      const next = tabs.getStateForAction(state, action, config);
      if (
        action.type !== 'SET_PARAMS' ||
        next?.stale !== false ||
        hasPane(next) === hasPane(state)
      ) {
        return next;
      }
      const present = next.history.slice(-1);
      if (hasPane(next)) {
        return {...next, history: [...state.history, ...present]};
      }
      const openedHere = state.history[state.history.length - 2]?.key === present[0]?.key;
      return openedHere ? {...next, history: [...state.history.slice(0, -2), ...present]} : next;
    },
  };
};
