const SLOTS = new Proxy({}, { get: (_, name) => Symbol(name) });

/**
 * Compiles a Kysely query once, for the routes that every verification passes through.
 * `build($)` puts `$.name` where a value goes; the result runs the query with `{name: value}`.
 */
export function prepare(db, build) {
  const compiled = build(SLOTS).compile();
  return (values) =>
    db.executeQuery({
      ...compiled,
      parameters: compiled.parameters.map((parameter) =>
        typeof parameter === 'symbol' ? values[parameter.description] : parameter,
      ),
    });
}

/** As `prepare`, giving the first row or undefined. */
export function prepareRow(db, build) {
  const run = prepare(db, build);
  return async (values) => (await run(values)).rows[0];
}

/** As `prepare`, giving whether a row changed. */
export function prepareChange(db, build) {
  const run = prepare(db, build);
  return async (values) => (await run(values)).numAffectedRows > 0n;
}
