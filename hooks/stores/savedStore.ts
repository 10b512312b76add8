import { useSyncExternalStore } from 'react';
import { create, type Mutate, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';
import { createLazyWriter, deviceStorage } from '@/lib/device/storage';

export type SavedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', Partial<State>]]>
>;

interface Saving<State> {
  name: string;
  /** Raise it when a saved field changes shape. A version with no upgrade is discarded. */
  version: number;
  /** By earlier version, what brings its fields to today's shape. They are checked afterwards. */
  upgrades?: Record<number, (saved: Record<string, unknown>) => Record<string, unknown>>;
  /** For a large store that changes in bursts: it is written after the burst, or on leaving. */
  lazy?: boolean;
  /** The fields to save, each with a check of what was read back. One that fails starts afresh. */
  fields: { [Field in keyof State]?: (saved: unknown) => boolean };
}

/** A zustand store whose listed fields outlive the app. */
export function createSavedStore<State extends object>(
  { name, version, upgrades, lazy, fields }: Saving<State>,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): SavedStore<State> {
  const names = Object.keys(fields) as (keyof State)[];
  const pick = (source: Partial<State>, chosen: (keyof State)[]): Partial<State> =>
    Object.fromEntries(chosen.map((field) => [field, source[field]])) as Partial<State>;

  async function getItem(key: string): Promise<StorageValue<Partial<State>> | null> {
    const saved = (await deviceStorage.read(key)) as StorageValue<Record<string, unknown>> | null;
    if (!saved?.state) return null;
    const read =
      saved.version === version ? saved.state : upgrades?.[saved.version!]?.(saved.state);
    if (!read) return null;
    const state = read as Partial<State>;
    const sound = names.filter((field) => fields[field]?.(state[field]));
    return { version, state: pick(state, sound) };
  }

  return create<State>()(
    persist(initializer, {
      name,
      version,
      partialize: (state) => pick(state, names),
      storage: {
        getItem,
        setItem: lazy ? createLazyWriter() : deviceStorage.write,
        removeItem: deviceStorage.remove,
      },
    }),
  );
}

/** Whether the store's saved fields have been read back yet. */
export function useRestored<State>(store: SavedStore<State>): boolean {
  return useSyncExternalStore(store.persist.onFinishHydration, store.persist.hasHydrated);
}
