import { between, boundsOf, distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { useEffect, useMemo, useState } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import type { CameraAim } from '@/modules/map/types';
import { selectDestination, selectJourney, selectRoute, selectStage } from './slice';

/** A driver who moved the map while guided gets the car back without reaching for it again. */
const RETURN_TO_CAR_MS = 15_000;
const DOOR_SPAN_M = 400;
const DISTRICT_SPAN_M = 2000;

/** Where the Map screen's camera looks: at what the stage is about, until the user moves it. */
export function useMapAim() {
  const stage = useAppSelector(selectStage);
  const destination = useAppSelector(selectDestination);
  const routes = useAppSelector((state) => selectJourney(state).plan?.routes);
  const roadEnd = useAppSelector((state) =>
    stage === 'arrival' ? selectRoute(state)?.steps.at(-1) : undefined
  );
  const unroutable = useAppSelector((state) => selectJourney(state).failure?.error === 'no-route');

  const [moved, setMoved] = useState<{ stage: typeof stage }>();
  if (moved && moved.stage !== stage) setMoved(undefined);

  useEffect(() => {
    if (moved?.stage !== 'guidance') return;
    const timer = setTimeout(() => setMoved(undefined), RETURN_TO_CAR_MS);
    return () => clearTimeout(timer);
  }, [moved]);

  const free = moved !== undefined;
  const aim = useMemo((): CameraAim => {
    if (free) return { mode: 'free' };
    if (!destination) return { mode: 'follow' };
    const point: LatLon = { lat: destination.lat, lon: destination.lon };
    if (roadEnd) {
      // Both the car and the place, which may be a walk away.
      const spanM = Math.max(DOOR_SPAN_M, 2 * distanceM(roadEnd, point));
      return { mode: 'point', point: between(roadEnd, point, 0.5), spanM };
    }
    if (unroutable) return { mode: 'point', point, spanM: DISTRICT_SPAN_M };
    if (!routes) return { mode: 'follow' };
    const corners = routes.flatMap(({ bounds: [west, south, east, north] }) => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]);
    return { mode: 'fit', bounds: boundsOf([point, ...corners]) };
  }, [free, roadEnd, destination, routes, unroutable]);

  return {
    aim,
    onMoved: () => setMoved({ stage }),
    recentre: free ? () => setMoved(undefined) : undefined,
  };
}
