import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { ServicesContext } from '@/hooks/useServices';
import '@/locales';
import { createStore } from '@/providers/store';

export const NOON = Date.parse('2027-01-07T12:00:00+08:00');

const ONLINE = { online: true, metered: false };

/** A store that has read what earlier stores saved, over the given services. */
export async function openStore(overrides = {}) {
  const services = {
    clock: { now: () => NOON },
    network: { current: async () => ONLINE, watch: () => () => {} },
    ...overrides,
  };
  const store = createStore(services);
  await new Promise((restored) => persistStore(store, null, restored));
  return { store, services };
}

/** Renders inside the app's providers, with what `openStore` gave. */
export function renderWith({ store, services }, element) {
  return render(
    <ServicesContext value={services}>
      <Provider store={store}>{element}</Provider>
    </ServicesContext>
  );
}
