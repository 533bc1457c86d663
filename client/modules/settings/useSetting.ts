import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { settingsChanged, type Settings } from './slice';

/** One setting, as the props of the control that changes it. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector((state) => state.settings[key]),
    onChange: (value: Settings[Key]) => void dispatch(settingsChanged({ [key]: value })),
  };
}
