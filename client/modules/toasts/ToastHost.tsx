import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Snackbar } from '@/components/ui/Snackbar';
import { SIZE, SPACE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectGuiding } from '@/modules/guidance/slice';
import { toastExpired } from './slice';

const SHOWN_MS = 4000;

/** The place above the tab bar where the toast shows, over any other snackbars given. */
export function ToastHost({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { text, serial } = useAppSelector((state) => state.toast);
  const insets = useSafeAreaInsets();
  const guiding = useAppSelector(selectGuiding);
  const landscape = useLandscape();

  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => dispatch(toastExpired()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, text, serial]);

  // In landscape the car is at the middle of the bottom edge, and nothing may cover it.
  const place =
    guiding && landscape
      ? ({ left: '52%', right: insets.right + SPACE.l, bottom: insets.bottom + SPACE.m } as const)
      : { bottom: insets.bottom + SIZE.tabBar + SPACE.m };
  return (
    <View style={[styles.host, place]}>
      {!!text && <Snackbar text={text} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACE.l,
    right: SPACE.l,
    gap: SPACE.s,
    pointerEvents: 'box-none',
  },
});
