import { registerRootComponent } from 'expo';
import { createApp } from '@/app/createApp';
import { deviceServices } from '@/services';

registerRootComponent(createApp(deviceServices(process.env.EXPO_PUBLIC_SERVER_URL ?? '')).App);
