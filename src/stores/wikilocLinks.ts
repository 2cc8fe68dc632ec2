import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Services } from '../services';
import { createPersistOptions, hydrateStore } from './persistence';
import { subscribeToAccountChange } from './session';

const savedLinkSchema = v.object({ trailId: v.string(), url: v.string() });
const wikilocLinksSchema = v.object({ savedLinks: v.array(savedLinkSchema) });

export type SavedLink = v.InferOutput<typeof savedLinkSchema>;
type WikilocLinksState = v.InferOutput<typeof wikilocLinksSchema>;

const DEFAULT_STATE: WikilocLinksState = { savedLinks: [] };

/** Links that were entered offline and whose trails are not imported yet, newest first. */
export const useWikilocLinksStore = create<WikilocLinksState>()(
  persist(() => DEFAULT_STATE, createPersistOptions('wikilocLinks', 1)),
);

subscribeToAccountChange(() => useWikilocLinksStore.setState(DEFAULT_STATE));

export function hydrateWikilocLinks({ keyValueStorage, crashReporter }: Services) {
  return hydrateStore<WikilocLinksState>(useWikilocLinksStore, {
    storage: keyValueStorage,
    crashReporter,
    schema: wikilocLinksSchema,
    defaultState: DEFAULT_STATE,
  });
}

/** Replaces any link with the same `trailId`. */
export function saveWikilocLink({ trailId, url }: SavedLink) {
  useWikilocLinksStore.setState({ savedLinks: [{ trailId, url }, ...listOtherLinks(trailId)] });
}

export function removeWikilocLink(trailId: string) {
  useWikilocLinksStore.setState({ savedLinks: listOtherLinks(trailId) });
}

function listOtherLinks(trailId: string): SavedLink[] {
  return useWikilocLinksStore.getState().savedLinks.filter(link => link.trailId !== trailId);
}
