import { useSelector } from 'react-redux';
import { readStreak } from '../db/activityQueries.js';
import { selectProfile, selectToday } from './selectors.js';
import { useLocalQuery } from './useLocalQuery.js';

/** `{ days, lastDay, wastedToday }`, or undefined until it has been read. */
export function useStreak() {
  const userId = useSelector((state) => selectProfile(state)?.id ?? null);
  const today = useSelector(selectToday);
  return useLocalQuery(
    (localStore) => localStore.read((sqlite) => readStreak(sqlite, userId, today)),
    `streak ${userId} ${today}`,
  );
}
