let lastRead;

/** A new formatter asks the system for its zone; `Date` keeps the one that the app started in. */
export const readZone = () => (lastRead = new Intl.DateTimeFormat().resolvedOptions().timeZone);

/** The zone as the clock last read it, since asking is too slow for every row of a list. */
export const currentZone = () => lastRead ?? readZone();
