// A closed page does no work.
export async function requestBackgroundRuns() {}
