import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { selectFormatter } from '../store/selectors';

export const StoreContext = createContext(null);

export function useAppStore() {
  return useContext(StoreContext);
}

export function useSelector(selector) {
  return useStore(useAppStore(), selector);
}

export function useActions() {
  return useAppStore().actions;
}

export function useServices() {
  return useAppStore().services;
}

export function useFormatter() {
  return useSelector(selectFormatter);
}

export function useToday() {
  return useSelector((state) => state.today);
}
