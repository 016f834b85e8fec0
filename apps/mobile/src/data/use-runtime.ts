import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { DeviceServices } from '../device/device-services';
import { isOnline } from './connection';
import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeContext');
  }
  return runtime;
}

export function useServices(): DeviceServices {
  return useRuntime().services;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connection, isOnline);
}
