import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';
import { followStore } from './followStore.js';
import { selectActivityVersion } from './selectors.js';

/** Reads from the local database what Redux does not hold, again whenever activity or `key` changes. */
export function useLocalQuery(read, key) {
  const store = useStore();
  const [answer, setAnswer] = useState({});
  const readNow = useEffectEvent(() =>
    store.dispatch(async (_, __, { localStore }) => localStore && read(localStore)),
  );

  // Not useSelector, which would draw the old answer once more before the new one has come.
  useEffect(() => {
    let wanted = true;
    const stop = followStore(store, selectActivityVersion, () => {
      readNow().then(
        (result) => wanted && setAnswer({ result: result ?? undefined }),
        (error) => wanted && setAnswer({ error }),
      );
    });
    return () => {
      wanted = false;
      stop();
    };
  }, [store, key]);

  if (answer.error) throw answer.error;
  return answer.result;
}
