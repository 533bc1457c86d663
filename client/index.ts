import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { reloadedOnRemount } from '@/providers/reloadedOnRemount';
import { deviceServices } from '@/services';

const { App } = createApp(deviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? ''));

registerRootComponent(reloadedOnRemount(App));
