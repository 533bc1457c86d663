import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ComponentType, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/locales';
import { startDashcam } from '@/modules/dashcam/start';
import { startGuidance } from '@/modules/guidance/start';
import { phoneChanged } from '@/modules/guidance/state/phone';
import { startPackages } from '@/modules/packages/start';
import { showToast } from '@/modules/toasts/slice';
import { NightProvider } from '@/providers/NightProvider';
import { onStorageTrouble } from '@/providers/persisted';
import { createStore, type AppStore } from '@/providers/store';
import type { Services } from '@/services';
import { Root } from './Root';

async function start(store: AppStore, services: Services): Promise<void> {
  onStorageTrouble((trouble) => store.dispatch(showToast(i18n.t(`settings.storage.${trouble}`))));
  await new Promise<void>((restored) => persistStore(store, null, restored));
  await startPackages(store, services);
  void startGuidance(store, services);
  void startDashcam(store, services);
}

function DeviceSafeArea({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}

/** Starts the store and the work around it outside React, so guidance goes on with no screen. */
export function createApp(
  services: Services,
  SafeArea: ComponentType<PropsWithChildren> = DeviceSafeArea
) {
  void preventAutoHideAsync();
  const store = createStore(services);
  const started = start(store, services);

  function App() {
    // An Android app that is swiped away may live on, without its location service or its voice.
    useEffect(() => () => void store.dispatch(phoneChanged({ backgroundRunning: false })), []);
    return (
      <GestureHandlerRootView style={styles.fill}>
        <SafeArea>
          <ServicesContext value={services}>
            <Provider store={store}>
              <NightProvider>
                <Root started={started} />
              </NightProvider>
            </Provider>
          </ServicesContext>
        </SafeArea>
      </GestureHandlerRootView>
    );
  }

  return { App, store, started };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
