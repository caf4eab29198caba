/** The signed-in account's planner, or null. `watchReminders` keeps it in step with the open database. */
export const current = { planner: null };
