import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Snackbar } from '@/components/ui/Snackbar';
import { SIZE, SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastExpired } from './slice';

const SHOWN_MS = 4000;

export function ToastHost() {
  const dispatch = useAppDispatch();
  const { text, serial } = useAppSelector((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => dispatch(toastExpired()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, text, serial]);

  if (!text) return null;
  return (
    <View style={[styles.host, { bottom: insets.bottom + SIZE.tabBar + SPACE.m }]}>
      <Snackbar text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACE.l, right: SPACE.l, pointerEvents: 'none' },
});
