/** The best of `offered` (primary language tags) for an Accept-Language header; else the first. */
export function preferredLanguage(header = '', offered) {
  const wishes = header
    .toLowerCase()
    .split(',')
    .map((wish) => ({
      language: /[a-z]+/.exec(wish)?.[0],
      weight: Number(/;\s*q=([\d.]+)/.exec(wish)?.[1] ?? 1),
    }))
    .filter(({ language, weight }) => offered.includes(language) && weight > 0);
  return wishes.sort((a, b) => b.weight - a.weight)[0]?.language ?? offered[0];
}
