/** A new formatter asks the system for its zone; `Date` keeps the one that the app started in. */
export const currentZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
