import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

const STORAGE_KEY = 'inventory.arrangement';
const queryKey = [STORAGE_KEY];
const BY_DATE = { sort: 'date', reversed: false, group: 'none' };

const readArrangement = async () => ({ ...BY_DATE, ...JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) });

/** The sort and grouping that every list shares, kept across launches. */
export default function useArrangement() {
  const queryClient = useQueryClient();
  const { data: arrangement = BY_DATE } = useQuery({
    queryKey,
    queryFn: readArrangement,
    staleTime: Infinity,
  });

  function arrange(next) {
    queryClient.setQueryData(queryKey, next);
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next)).catch((error) =>
      console.warn('The sort order will not be remembered.', error),
    );
  }

  return [arrangement, arrange];
}
