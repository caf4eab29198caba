import { useDeferredValue } from 'react';

/** Draws its children just after the rest of the screen, so that the top of a long one shows sooner. */
export default function Deferred({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
