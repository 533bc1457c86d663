import type { Place } from '@shunlu/engine/search/types';
import uuid from 'react-native-uuid';
import { destinationChosen } from '@/modules/search/slice';
import { settingsChanged } from '@/modules/settings/slice';
import type { AppThunk } from '@/providers/store';
import {
  selectCanGuide,
  selectChosenRoute,
  selectLocationGranted,
  selectTripUnderWay,
  selectVoiceNoticeDue,
} from './slice';
import { previewOpened, tripEnded, tripStarted } from './state/journey';
import { isGranted, phoneChanged } from './state/phone';
import { remembered } from './state/remembered';

/** Shows the routes to a place on the Map tab, in place of any trip under way. */
export const previewRoute =
  (destination: Place): AppThunk =>
  (dispatch, getState) => {
    if (selectTripUnderWay(getState())) dispatch(tripEnded());
    dispatch(destinationChosen(destination));
    dispatch(previewOpened({ destination, kind: 'recommended' }));
  };

export const startTrip =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const route = selectChosenRoute(getState());
    if (!route || !selectCanGuide(getState())) return;
    if (selectVoiceNoticeDue(getState())) dispatch(remembered({ voiceExplained: true }));
    dispatch(tripStarted({ id: uuid.v4(), startedAt: clock.now(), route }));
  };

/** Asks for location while the app is in use. Once it is granted, fixes start by themselves. */
export const requestLocation =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { location }) => {
    const access = await location.requestAccess();
    dispatch(phoneChanged({ access }));
    return isGranted(access);
  };

/** Turns the setting on, and asks for the "always" permission that it needs. */
export const enableBackgroundNav =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { location, tripHost }) => {
    dispatch(settingsChanged({ backgroundNav: true }));
    // Both systems offer "always" only to an app that already has the lesser permission.
    if (selectLocationGranted(getState()) || (await dispatch(requestLocation()))) {
      dispatch(phoneChanged({ access: await location.requestAlways() }));
    }
    await tripHost.requestNotices();
  };

/** The trip starts only after the system's questions, since those put the app in the background. */
export const answerBackgroundOffer =
  (accepted: boolean): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { tripHost }) => {
    dispatch(remembered({ backgroundOffered: true }));
    try {
      await (accepted ? dispatch(enableBackgroundNav()) : tripHost.requestNotices());
    } finally {
      dispatch(startTrip());
    }
  };
