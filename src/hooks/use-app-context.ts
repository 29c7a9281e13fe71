import { createContext, use, type Context } from 'react'
import { useStore } from 'zustand'

import type { Services } from '@/services'
import type { AppContext, AppState } from '@/store/app-context'

export const AppReactContext = createContext<AppContext | null>(null)

export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = use(context)
  if (value === null) throw new Error(`provider missing: providerName=${providerName}`)
  return value
}

export function useAppContext(): AppContext {
  return useRequiredContext(AppReactContext, 'AppReactContext')
}

export function useServices(): Services {
  return useAppContext().services
}

/** `selectValue` must return a stable value: derive new arrays and objects with `useMemo`. */
export function useAppState<T>(selectValue: (state: AppState) => T): T {
  return useStore(useAppContext().store, selectValue)
}
