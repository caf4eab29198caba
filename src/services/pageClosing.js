/** Only a browser's page can be closed or reloaded from under a form. */
export const askBeforePageCloses = () => undefined;
