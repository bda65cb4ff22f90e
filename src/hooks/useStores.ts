import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Services } from '@/services/platform/services';
import type { StoreFactory, StoreRegistry } from '@/stores/storeRegistry';

export interface AppRuntime {
  registry: StoreRegistry;
  /** Deletes everything stored on the device, then restarts the interface with new stores. */
  resetApp: () => Promise<void>;
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('AppRuntimeContext has no provider');
  return runtime;
}

export function useServices(): Services {
  return useAppRuntime().registry.services;
}

export function useAppStore<State, Selection>(
  factory: StoreFactory<StoreApi<State>>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(useAppRuntime().registry.resolve(factory), selector);
}
