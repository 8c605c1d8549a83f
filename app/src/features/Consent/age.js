const lastDayOf = (year, month) => new Date(Date.UTC(year, month, 0)).getUTCDate();

/**
 * Whether someone born on `birthDate` is `years` old on `today`; null without a birth year.
 * An unknown month or day (`XX`) counts as the latest that it could be.
 */
export function isAgeOver(birthDate, years, today) {
  const parts = /^(\d{4})-(\d\d|XX)-(\d\d|XX)$/.exec(birthDate);
  if (!parts) return null;
  const year = Number(parts[1]);
  const month = parts[2] === 'XX' ? '12' : parts[2];
  const day = parts[3] === 'XX' ? lastDayOf(year, Number(month)) : parts[3];
  // Compared as text, a 29 February that the year lacks is passed on 1 March.
  return `${year + years}-${month}-${day}` <= today;
}
