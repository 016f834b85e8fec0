import { MINUTE_MS } from '@rental/domain/values';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useServices } from '../data/use-runtime';

/** Updates on focus and then every minute, so that a payment turns overdue on a screen that stays mounted. */
export function useCurrentTime(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useFocusEffect(
    useCallback(() => {
      setNow(clock.now());
      const timer = setInterval(() => setNow(clock.now()), MINUTE_MS);
      return () => clearInterval(timer);
    }, [clock]),
  );
  return now;
}
