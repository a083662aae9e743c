import type { StoreApi } from 'zustand/vanilla';

/** A zustand store without `setState`; components read it with zustand's `useStore`. */
export type ReadonlyStore<TState> = Omit<StoreApi<TState>, 'setState'>;
