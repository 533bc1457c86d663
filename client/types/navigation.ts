import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { NewRoad } from '@shunlu/engine/graph/types';
import type { GuideCategory, Place } from '@shunlu/engine/search/types';

export type TabParams = {
  Map: undefined;
  Search: undefined;
  MyList: undefined;
  Dashcam: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { place: Place };
  /** Saves a place to My List, or edits one that is there. */
  EditPlace: { place: Place } | { savedId: string };
  Attractions: { category?: GuideCategory };
  FreewayStatus: undefined;
  MapData: undefined;
  NewRoad: { road: NewRoad };
  Clip: { clipId: string };
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
