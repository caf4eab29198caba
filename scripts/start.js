// The server for a person at a terminal, where a line for every request would bury its address.
process.env.LOG_LEVEL ??= 'warn';
await import('../server/index.js');
