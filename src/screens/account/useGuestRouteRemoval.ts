import { useNavigation, useNavigationState, usePreventRemove } from '@react-navigation/native';

import { isRecordRoute, removeRecordRoutes } from '@/navigation/removeRoutes';
import type { DatabaseState } from '@/store/databaseState';

const ROUTED_COLLECTIONS = ['matches', 'players', 'fixtures'] as const;

/**
 * However the calling screen closes, also closes the screens below it that show a record of `guest`
 * that `account` lacks. They would report that record as deleted.
 */
export function useGuestRouteRemoval(guest: DatabaseState, account: DatabaseState): void {
  const navigation = useNavigation();
  const missingIds = ROUTED_COLLECTIONS.flatMap((name) =>
    [...guest[name].keys()].filter((id) => !account[name].has(id)),
  );
  const hasGuestRoute = useNavigationState(({ routes }) =>
    routes.some((route) => isRecordRoute(route, missingIds)),
  );

  usePreventRemove(hasGuestRoute, ({ data: { action } }) => {
    if (action.type === 'RESET') return navigation.dispatch(action);
    // One action, so that this screen stays when the organiser keeps an edit on one below.
    navigation.dispatch((stack) =>
      removeRecordRoutes(missingIds)({ ...stack, routes: stack.routes.slice(0, -1) }),
    );
  });
}
