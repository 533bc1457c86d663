import { StackActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { StackParams, TabParams } from '@/types/navigation';

/** Moves between screens, from a tab or from a screen above the tabs. */
export function useScreens() {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  return useMemo(
    () => ({
      open: navigation.navigate,
      back: () => navigation.goBack(),
      showTab: (screen: keyof TabParams) =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen })),
    }),
    [navigation]
  );
}
