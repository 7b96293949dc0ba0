import { CareError, type HouseholdView, type Schedule } from '../model';
import { routinesOfMedication } from './doses';
import { ruleDays } from './occurrences';
import { lastDayOf, scheduleOf, timeZoneOf, type Routine } from './schedules';
import { addDays, addMilliseconds, DAY_MS, dayOf, earlierOf, instantAt, MINUTE_MS } from './zone';

/** Most medication is daily, so the search starts narrow. */
const SEARCH_DAYS = [2, 32, 750];

function timesAround(view: HouseholdView, routine: Routine, schedule: Schedule, dueAt: string, days: number) {
  const { repeat, dates, timeOfDay } = schedule;
  if (repeat.kind === 'soil') return [];
  if (repeat.kind === 'after-done')
    return [-1, 1].map((sign) => addMilliseconds(dueAt, sign * repeat.days * DAY_MS));
  const timeZone = timeZoneOf(view);
  const date = dayOf(dueAt, timeZone);
  const last = earlierOf(addDays(date, days), lastDayOf(view, routine, schedule));
  try {
    return ruleDays(repeat.rrule, dates.start, addDays(date, -days), last).map((day) =>
      instantAt(day, timeOfDay, timeZone),
    );
  } catch (error) {
    // Today reports the unreadable routine by itself; its siblings still need their gaps.
    if (error instanceof CareError) return [];
    throw error;
  }
}

/** The scheduled dose just before or after this one, across all routines of its medication. */
export function neighbouringDose(
  view: HouseholdView,
  routine: Routine,
  dueAt: string,
  side: 'before' | 'after',
): string | undefined {
  const timeZone = timeZoneOf(view);
  const ownDay = dayOf(dueAt, timeZone);
  const siblings = routinesOfMedication(view, routine.medicationId ?? '').filter(
    ({ deletedAt }) => !deletedAt,
  );
  for (const days of SEARCH_DAYS) {
    const times = siblings.flatMap((sibling) => {
      const schedule = scheduleOf(view, sibling.id);
      if (!schedule?.active) return [];
      const around = timesAround(view, sibling, schedule, dueAt, days);
      // After a change of time, the dose must not count as its own neighbour.
      return sibling.id === routine.id ? around.filter((time) => dayOf(time, timeZone) !== ownDay) : around;
    });
    const found = times.sort().filter((time) => (side === 'before' ? time < dueAt : time > dueAt));
    if (found.length > 0) return side === 'before' ? found.at(-1) : found[0];
  }
  return undefined;
}

/** Half the scheduled gap that leads up to a dose; for a course's first dose, half the one that follows. */
export function minGapMinutes(view: HouseholdView, routine: Routine, dueAt: string): number | null {
  const neighbour =
    neighbouringDose(view, routine, dueAt, 'before') ?? neighbouringDose(view, routine, dueAt, 'after');
  return neighbour ? Math.abs(Date.parse(neighbour) - Date.parse(dueAt)) / MINUTE_MS / 2 : null;
}
