const SLOT_MARK = '\0';
const CACHED_SHAPES = 32;

function planOf(build, db, args) {
  let slots = 0;
  const slot = () => SLOT_MARK + slots++;
  const compiled = build(db, ...args.map((arg) => (Array.isArray(arg) ? arg.map(slot) : slot()))).compile();
  const slotOf = (parameter) => (String(parameter).startsWith(SLOT_MARK) ? Number(parameter.slice(1)) : null);
  return { compiled, slots: compiled.parameters.map(slotOf) };
}

/**
 * For the queries of every sync, where building the SQL costs more than running it. `build(db, ...args)` gets
 * stand-ins for the arguments, each a value or a list of values, and must pass them on unchanged.
 */
export function prepared(build) {
  const plans = new Map();

  return async (db, ...args) => {
    const lengths = args.map((arg) => (Array.isArray(arg) ? arg.length : ''));
    const shape = `${db.getExecutor().adapter.constructor.name} ${lengths}`;
    if (!plans.has(shape)) {
      if (plans.size === CACHED_SHAPES) plans.clear();
      plans.set(shape, planOf(build, db, args));
    }
    const { compiled, slots } = plans.get(shape);
    const values = [].concat(...args);
    const parameters = slots.map((slot, index) =>
      slot === null ? compiled.parameters[index] : values[slot],
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
