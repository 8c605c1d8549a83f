import { isSameDay } from 'date-fns/isSameDay';

/** Sections for a list: newest first, one for each of the holder's own days. */
export function groupByDay(entries) {
  const sections = [];
  for (const entry of [...entries].reverse()) {
    const section = sections.at(-1);
    if (section && isSameDay(section.at, entry.at)) section.data.push(entry);
    else sections.push({ key: entry.id, at: entry.at, data: [entry] });
  }
  return sections;
}
