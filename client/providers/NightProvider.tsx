import { isDark } from '@shunlu/engine/geo/daylight';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { NightContext } from '@/hooks/useTheme';
import { selectCar } from '@/modules/guidance/slice';

/** Until the first fix: the middle of Taiwan, where the sun sets within minutes of any road. */
const MIDDLE = { lat: 23.9, lon: 120.9 };
const MINUTE_MS = 60_000;
const CLOCK_CHECK_MS = 2000;

/** A tenth of a degree moves sunset by 24 s, and spares a render on every fix. */
const coarse = (degrees: number) => Math.round(degrees * 10) / 10;

export function NightProvider({ children }: PropsWithChildren) {
  const { clock } = useServices();
  const mode = useAppSelector((state) => state.settings.dayNight);
  const inTunnel = useAppSelector((state) => selectCar(state)?.inTunnel === true);
  const lat = useAppSelector((state) => coarse((selectCar(state) ?? MIDDLE).lat));
  const lon = useAppSelector((state) => coarse((selectCar(state) ?? MIDDLE).lon));

  const [minute, setMinute] = useState(() => Math.round(clock.now() / MINUTE_MS));
  useEffect(() => {
    const timer = setInterval(() => setMinute(Math.round(clock.now() / MINUTE_MS)), CLOCK_CHECK_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const dark = useMemo(() => isDark({ lat, lon }, minute * MINUTE_MS), [lat, lon, minute]);
  const night = mode === 'auto' ? dark || inTunnel : mode === 'night';
  return <NightContext value={night}>{children}</NightContext>;
}
