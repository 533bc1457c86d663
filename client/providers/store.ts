import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { dashcamReducer } from '@/modules/dashcam/slice';
import { tripReducer } from '@/modules/guidance/slice';
import { packagesReducer } from '@/modules/packages/slice';
import { placesReducer } from '@/modules/places/slice';
import { recentsReducer } from '@/modules/search/slice';
import { settingsReducer } from '@/modules/settings/slice';
import { toastReducer } from '@/modules/toasts/slice';
import type { Services } from '@/services';

const reducer = combineReducers({
  dashcam: dashcamReducer,
  packages: packagesReducer,
  places: placesReducer,
  recents: recentsReducer,
  settings: settingsReducer,
  toast: toastReducer,
  trip: tripReducer,
});

export function createStore(services: Services) {
  return configureStore({
    reducer,
    // The two development checks walk the whole state, a long route included, on every fix.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: __DEV__,
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<T = void> = ThunkAction<T, RootState, Services, UnknownAction>;
