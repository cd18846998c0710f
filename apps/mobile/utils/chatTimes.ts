const ONE_DAY_MS = 24 * 60 * 60 * 1000;

const midnightOf = (moment: Date) => new Date(moment.getFullYear(), moment.getMonth(), moment.getDate()).getTime();
/** Rounded, since the days on which the clocks change are an hour short or long. */
export const daysBetween = (earlier: Date, later: Date) =>
  Math.round((midnightOf(later) - midnightOf(earlier)) / ONE_DAY_MS);

export const timeOfDay = (moment: Date) =>
  [moment.getHours(), moment.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');

export function dayName(moment: Date, now: Date) {
  const daysAgo = daysBetween(moment, now);
  if (daysAgo === 0 || daysAgo === 1) return daysAgo === 0 ? 'Today' : 'Yesterday';
  const year = moment.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return moment.toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year });
}

export const timeOrDay = (moment: Date, now: Date) =>
  daysBetween(moment, now) === 0 ? timeOfDay(moment) : dayName(moment, now);
