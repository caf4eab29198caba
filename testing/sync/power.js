class Killed extends Error {}

/** One launch of the app. It can be set to die between any two of its steps on disk or on the network. */
export function createPower() {
  let diesAt = () => false;
  let dead = false;

  function step(name) {
    dead ||= diesAt(name);
    if (dead) throw new Killed(name);
  }

  return {
    get dead() {
      return dead;
    },
    /** `when` is given names such as "before setItem" and "after runAsync". */
    cutWhen(when) {
      diesAt = when;
    },
    /** Makes these methods of `target` into steps, in place. */
    supply(target, names) {
      for (const name of names) {
        const call = target[name];
        target[name] = async (...args) => {
          step(`before ${name}`);
          const result = await call(...args);
          step(`after ${name}`);
          return result;
        };
      }
      return target;
    },
  };
}

export const afterSteps = (count) => () => count-- <= 0;
