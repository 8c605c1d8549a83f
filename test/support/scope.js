const stacks = new WeakMap();

async function unwind(steps) {
  const errors = [];
  for (const step of steps.reverse()) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length) throw errors[0];
}

/** Like `t.after`, but the last step runs first and a step that fails does not stop the rest. */
export function atEnd(t, step) {
  if (!stacks.has(t)) {
    stacks.set(t, []);
    t.after(() => unwind(stacks.get(t)));
  }
  stacks.get(t).push(step);
}

/** Gives `work` a stand-in for a test's `t`, so that a benchmark can use the harness. */
export async function withScope(work) {
  const steps = [];
  try {
    return await work({ after: (step) => steps.push(step) });
  } finally {
    await unwind(steps);
  }
}
