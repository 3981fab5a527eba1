import { decode } from 'base-64';
import { registerRootComponent } from 'expo';
import { createApp } from '@/bootstrap/createApp';
import { readAppConfig } from '@/services/config';
import { createNativeDevice } from '@/services/device/native';

// jwt-decode calls the global atob.
globalThis.atob = decode;

const config = readAppConfig();

registerRootComponent(createApp({ config, device: createNativeDevice(config), routes: require.context('./app') }));
