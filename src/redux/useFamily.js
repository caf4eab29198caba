import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { fetchFamily } from '../api/family.js';
import { syncNow } from './sessionActions.js';

const queryKey = ['family'];
const REFRESH_MS = 30_000;

export const useFamily = () => useQuery({ queryKey, queryFn: fetchFamily, refetchInterval: REFRESH_MS });

/** Asks at launch and on each return to the app. */
export const useInvitesForMe = () => useQuery({ queryKey, queryFn: fetchFamily }).data?.invitesForMe ?? [];

/** `mutate(call)` runs one of the family calls. Spaces, people and the profile follow by a sync. */
export function useFamilyChange() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (call) => call(),
    onSuccess(overview) {
      queryClient.setQueryData(queryKey, overview);
      dispatch(syncNow());
    },
    onError(error) {
      // A refusal often means that the family has changed since it was shown.
      if (!error.unreachable) queryClient.invalidateQueries({ queryKey });
    },
  });
}
