import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { guardScreen } from '@/components/ScreenGuard';
import { useAppSelector } from '@/hooks/useStore';
import type { StackParams } from '@/types/navigation';
import { AboutScreen } from './AboutScreen';
import { AttractionsScreen } from './AttractionsScreen';
import { ClipScreen } from './ClipScreen';
import { EditPlaceScreen } from './EditPlaceScreen';
import { FreewayStatusScreen } from './FreewayStatusScreen';
import { MapDataScreen } from './MapDataScreen';
import { NewRoadScreen } from './NewRoadScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import { Tabs } from './Tabs';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<StackParams>();

export function ScreenStack() {
  const firstRunDone = useAppSelector((state) => state.settings.firstRunDone);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
      {firstRunDone ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
          <Stack.Screen name="Attractions" component={AttractionsScreen} />
          <Stack.Screen name="FreewayStatus" component={FreewayStatusScreen} />
          <Stack.Screen name="MapData" component={MapDataScreen} />
          <Stack.Screen name="NewRoad" component={NewRoadScreen} />
          <Stack.Screen name="Clip" component={ClipScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
