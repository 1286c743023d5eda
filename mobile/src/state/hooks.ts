import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from './rootReducer';
import type { Runtime } from './runtime';
import type { Services } from './services';
import type { AppDispatch } from './store';
import type { WalkController } from './walks/walkController';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error('RuntimeContext has no provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useWalkController(): WalkController {
  return useRuntime().walkController;
}
