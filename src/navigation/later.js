import { useEffect, useState } from 'react';
import { createSignal, useSignal } from '../utils/signal.js';

const loaded = createSignal(null);

export async function loadLaterScreens() {
  if (loaded.get()) return;
  const screens = await import('./laterScreens.js');
  await screens.recallArrangement();
  loaded.set(screens);
}

/** Not React.lazy, which holds a screen back for 300 ms once it has suspended. */
export function later(name) {
  return function LaterScreen(props) {
    const Loaded = useSignal(loaded)?.[name];
    const [error, setError] = useState(null);
    useEffect(() => {
      loadLaterScreens().catch(setError);
    }, []);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  };
}
