import { useIsFocused } from '@react-navigation/native';
import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { selectCar } from '@/modules/guidance/slice';
import { useAppSelector } from './useStore';

const NOTICEABLE_M = 250;

/** The car's position for a list: it changes only on a screen in view, and not on every fix. */
export function useWhereabouts(): LatLon | undefined {
  const inView = useIsFocused();
  return useAppSelector(selectCar, (shown, now) =>
    shown && now ? !inView || distanceM(shown, now) < NOTICEABLE_M : shown === now
  );
}
