import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

export interface PersistedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Applies `update` at once, then writes the state. Rejects when the write fails. */
  updateState(update: (state: State) => State): Promise<void>;
}

export interface PersistedStoreOptions<State> {
  storageKey: string;
  schema: z.ZodType<State, z.ZodTypeDef, unknown>;
  defaultState: State;
  /** Called when the stored value is not valid; the store then holds `defaultState`. */
  onInvalidValue: (error: unknown) => void;
}

export async function openPersistedStore<State>({
  storageKey,
  schema,
  defaultState,
  onInvalidValue,
}: PersistedStoreOptions<State>): Promise<PersistedStore<State>> {
  const { setState, ...store } = createStore(() => defaultState);
  const storedJson = await AsyncStorage.getItem(storageKey);
  try {
    if (storedJson !== null) setState(schema.parse(JSON.parse(storedJson)), true);
  } catch (error) {
    onInvalidValue(error);
  }
  return {
    ...store,
    updateState(update) {
      setState(update, true);
      return AsyncStorage.setItem(storageKey, JSON.stringify(store.getState()));
    },
  };
}
