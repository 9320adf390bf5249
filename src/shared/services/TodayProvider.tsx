import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './servicesContext';
import { useOnForeground } from './useOnForeground';

const [TodayContext, useToday] = createRequiredContext<CalendarDate>('Today');

export { useToday };

/** Reads the clock again at midnight and on each return to the foreground. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  const readClock = useCallback(() => {
    setNow(clock.getNow());
  }, [clock]);

  useOnForeground(readClock);

  useEffect(() => {
    const nextMidnight = startOfDay(addDays(now, 1));
    const timer = setTimeout(readClock, nextMidnight.getTime() - now.getTime());
    return () => {
      clearTimeout(timer);
    };
  }, [now, readClock]);

  return <TodayContext value={toCalendarDate(now)}>{children}</TodayContext>;
}
