import { createContext } from 'react';

/** Whether a screen has the tab bar under it. */
export const AboveTabsContext = createContext(false);
