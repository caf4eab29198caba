import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { syncNow } from '../redux/sessionActions.js';

/** The `refreshing` and `onRefresh` props of a list or a RefreshControl. */
export function usePullToSync() {
  const dispatch = useDispatch();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
