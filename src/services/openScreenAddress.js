/** A phone has no address bar, so the next sign-in opens Home by itself. */
export function forgetOpenScreen() {}
