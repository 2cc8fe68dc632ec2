import { create } from 'zustand';

export const MAP_BASES = ['standard', 'satellite'] as const;

/** The base that the rider chose, shared by the route's maps until the app closes. */
export const useMapBaseStore = create<{ base: (typeof MAP_BASES)[number] }>(() => ({
  base: 'standard',
}));
