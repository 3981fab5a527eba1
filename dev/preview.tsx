import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/bootstrap/createApp';
import { readAppConfig } from '@/services/config';
import { browserDevice } from './browser/device';
import { PreviewTools } from './PreviewTools';

// End-to-end tests point each page at its own server.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? `http://${location.hostname}:4000`;

registerRootComponent(
  createApp({
    config: { ...readAppConfig(), apiUrl },
    device: browserDevice,
    routes: require.context('../app'),
    overlay: <PreviewTools />,
  }),
);
