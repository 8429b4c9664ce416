import { CommonActions, type Route } from '@react-navigation/native';

export function isRecordRoute({ params = {} }: Route<string>, recordIds: readonly string[]) {
  return Object.values(params).some((value) => recordIds.includes(value));
}

/** Returns the navigation action that removes every screen with one of `recordIds` in its params. */
export function removeRecordRoutes(recordIds: readonly string[]) {
  return (state: { routes: readonly Route<string>[] }) => {
    const routes = state.routes.filter((route) => !isRecordRoute(route, recordIds));
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
