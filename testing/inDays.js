import { fromLocalDate, shiftDays } from '../src/domain/days.js';

/** The day that many days from today, on this machine's clock. */
export const inDays = (days) => shiftDays(fromLocalDate(new Date()), days);
