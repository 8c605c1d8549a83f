export const MAX_SCORE = 100;

/** Derived on every draw and never stored, so it cannot fall behind a change. */
export function trustScore(documents, contacts) {
  const passed = documents.filter(({ chipAuth }) => chipAuth === 'passed');
  const hasVerified = (wanted) =>
    contacts.some(({ kind, status }) => kind === wanted && status === 'verified');
  const components = {
    document: passed.length > 0 ? 40 : 0,
    face: passed.some(({ faceMatch }) => faceMatch === 'match') ? 30 : 0,
    email: hasVerified('email') ? 15 : 0,
    phone: hasVerified('phone') ? 15 : 0,
  };
  return { value: Object.values(components).reduce((sum, points) => sum + points), components };
}
