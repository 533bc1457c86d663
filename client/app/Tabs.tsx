import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { guardScreen } from '@/components/ScreenGuard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SIZE, SPACE, TYPE } from '@/constants/theme';
import { useLandscape } from '@/hooks/useLandscape';
import { useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { selectTripUnderWay } from '@/modules/guidance/slice';
import type { TabParams } from '@/types/navigation';
import { DashcamScreen } from './DashcamScreen';
import { MapScreen } from './MapScreen';
import { MyListScreen } from './MyListScreen';
import { SearchScreen } from './SearchScreen';
import { SettingsScreen } from './SettingsScreen';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Search: 'magnify',
  MyList: 'bookmark',
  Dashcam: 'video',
  Settings: 'cog',
};

export function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const landscape = useLandscape();
  const { bottom } = useSafeAreaInsets();
  const tripUnderWay = useAppSelector(selectTripUnderWay);

  const paddingBottom = landscape ? bottom : Math.max(bottom, SPACE.xl);
  const height = paddingBottom + (landscape ? SIZE.control : SIZE.tabBar - SPACE.xl);
  return (
    <Tab.Navigator
      // A detached web view loses its picture, and the map would flash on every return to it.
      detachInactiveScreens={false}
      screenLayout={guardScreen}
      screenListeners={{ tabPress: () => void selectionAsync() }}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: landscape ? 'beside-icon' : 'below-icon',
        // A label may use its tab's padding, so that Dashcam fits on the narrowest phone.
        tabBarLabelStyle: [
          TYPE.tiny,
          landscape
            ? { marginEnd: -SPACE.xs }
            : { marginHorizontal: -SPACE.xs, maxWidth: SIZE.tabBar },
        ],
        tabBarAllowFontScaling: false,
        tabBarStyle:
          name === 'Map' && tripUnderWay
            ? { display: 'none' }
            : { height, paddingBottom, paddingTop: landscape ? 0 : SPACE.xs },
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[name]} size={SIZE.tabIcon} tone={focused ? 'accentText' : 'muted'} />
        ),
      })}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="MyList" component={MyListScreen} />
      <Tab.Screen name="Dashcam" component={DashcamScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
