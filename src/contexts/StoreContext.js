import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** Returns `selector(state)` and re-renders the component when that value changes. */
export function useAppStore(selector) {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreContext ancestor');
  return useStore(store, selector);
}
