import { getCalendars } from 'expo-localization';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { toCalendarDate } from '../domain/calendarDate';
import { useOnForeground } from '../hooks/useOnForeground';
import type { Clock } from '../i18n/formatHours';
import { useRequiredContext } from './useRequiredContext';

const MILLISECONDS_PER_MINUTE = 60_000;

const ClockContext = createContext<Clock | null>(null);
const TodayContext = createContext<string | null>(null);

function readClock(): Clock {
  return { now: new Date(), uses24HourClock: getCalendars()[0].uses24hourClock ?? true };
}

export function ClockProvider({ children }: PropsWithChildren): ReactNode {
  const [clock, setClock] = useState(readClock);

  useEffect(() => {
    const delayToNextMinute = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    const timer = setTimeout(() => setClock(readClock()), delayToNextMinute);

    return () => clearTimeout(timer);
  }, [clock]);

  // Timers do not run in the background.
  useOnForeground(() => setClock(readClock()));

  return (
    <ClockContext value={clock}>
      <TodayContext value={toCalendarDate(clock.now)}>{children}</TodayContext>
    </ClockContext>
  );
}

/** Changes every minute and on resume. */
export function useClock(): Clock {
  return useRequiredContext(ClockContext, 'ClockProvider');
}

/** Returns the local calendar date. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'ClockProvider');
}
