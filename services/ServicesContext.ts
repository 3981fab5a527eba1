import { createContext, use } from 'react';
import type { HttpClient } from './api/httpClient';
import type { AppConfig } from './config';
import type { DeviceServices } from './device/types';

export interface AppServices {
  config: AppConfig;
  device: DeviceServices;
  http: HttpClient;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext.');
  return services;
}
