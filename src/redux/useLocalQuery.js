import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectActivityVersion } from './selectors.js';

/** Reads from the local database what Redux does not hold, again whenever activity or `key` changes. */
export function useLocalQuery(read, key) {
  const dispatch = useDispatch();
  const version = useSelector(selectActivityVersion);
  const [answer, setAnswer] = useState({});
  const readNow = useEffectEvent(() =>
    dispatch(async (_, __, { localStore }) => localStore && read(localStore)),
  );

  useEffect(() => {
    let wanted = true;
    readNow().then(
      (result) => wanted && setAnswer({ result: result ?? undefined }),
      (error) => wanted && setAnswer({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [version, key]);

  if (answer.error) throw answer.error;
  return answer.result;
}
