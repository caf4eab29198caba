import { onlineManager, skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// With data from the start, a failure stays on show while the next run is under way.
// No run counts as fresh, not even one that lies in the future because the clock was set back.
export const SYNC_QUERY = { queryKey: ['sync'], initialData: 0, gcTime: Infinity, staleTime: -Infinity };

const followNetwork = (listener) => onlineManager.subscribe(listener);

export function useSyncStatus() {
  const query = useQuery({ ...SYNC_QUERY, queryFn: skipToken });
  const online = useSyncExternalStore(followNetwork, () => onlineManager.isOnline());
  return { offline: !online || Boolean(query.error?.unreachable), failed: Boolean(query.error) };
}
