/**
 * For the queries of every sync, where building the SQL costs more than running it.
 * `build(db, ...values)` must give the same SQL for any values, and pass each of them on unchanged.
 */
export function prepared(build) {
  const slots = Array.from({ length: build.length - 1 }, (_, index) => `\0slot ${index}`);
  const compiledFor = new Map();

  return async (db, ...values) => {
    const dialect = db.getExecutor().adapter.constructor;
    if (!compiledFor.has(dialect)) compiledFor.set(dialect, build(db, ...slots).compile());
    const compiled = compiledFor.get(dialect);
    const parameters = compiled.parameters.map((value) =>
      slots.includes(value) ? values[slots.indexOf(value)] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
