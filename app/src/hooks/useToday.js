import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { todayIn } from '../../../common/dates';
import { queryClient } from '../api/queryClient';

const CHECK_EVERY_MS = 15000;

/** The business's date. At its midnight the figures refresh, since days overdue and presets move on. */
export function useToday(timeZone) {
  const [today, setToday] = useState(() => todayIn(timeZone, new Date()));
  const refreshedFor = useRef(today);

  useEffect(() => {
    const check = () => setToday(todayIn(timeZone, new Date()));
    const timer = setInterval(check, CHECK_EVERY_MS);
    const unsubscribe = focusManager.subscribe(check);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [timeZone]);

  useEffect(() => {
    if (refreshedFor.current !== today) queryClient.invalidateQueries();
    refreshedFor.current = today;
  }, [today]);

  return today;
}
