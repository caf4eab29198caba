/** The address names the screen that was open, where the next sign-in would otherwise start. */
export const forgetOpenScreen = () => history.replaceState(null, '', '/');
