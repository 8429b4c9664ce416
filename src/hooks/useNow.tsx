import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';

import { MINUTE_MS } from '@/domain/dates';
import type { DeviceServices } from '@/services/services';

const NowContext = createContext(0);

export function NowProvider({
  services,
  children,
}: PropsWithChildren<{ services: DeviceServices }>) {
  const [now, setNow] = useState(() => services.getNow());

  useEffect(() => {
    const updateNow = () => setNow(services.getNow());
    const timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    const unsubscribe = services.foreground.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services, now]);

  return <NowContext value={now}>{children}</NowContext>;
}

/** Returns epoch milliseconds, updated at each full minute and on return to the foreground. */
export function useNow(): number {
  return useContext(NowContext);
}
