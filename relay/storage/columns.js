// Only types that SQLite and PostgreSQL share: text (bytes as base64url), integer (also for
// booleans) and bigint (times, in ms).
export const required = (column) => column.notNull();
export const unique = (column) => column.notNull().unique();
export const primaryKey = (column) => column.notNull().primaryKey();
export const ownedBy = (parent) => (column) =>
  column.notNull().references(parent).onDelete('cascade');
