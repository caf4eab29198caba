import { useEffect } from 'react';
import { createSignal, useSignal } from '../utils/signal.js';

const loaded = createSignal({});

export async function loadLaterScreens() {
  if (loaded.get().screens) return;
  try {
    const screens = await import('./laterScreens.js');
    await screens.recallArrangement();
    loaded.set({ screens });
  } catch (error) {
    loaded.set({ error });
  }
}

/** Not React.lazy, which holds a screen back for 300 ms once it has suspended. */
export function later(name) {
  return function LaterScreen(props) {
    const { screens, error } = useSignal(loaded);
    useEffect(() => {
      loadLaterScreens();
    }, []);
    if (error) throw error;
    const Loaded = screens?.[name];
    return Loaded ? <Loaded {...props} /> : null;
  };
}
