const MAX_TEXT_LENGTH = 2000;

/** Matches from the start of an address, so a host that only contains Wikiloc's name fails. */
const ADDRESS_PATTERN = /^((?:[a-z\d-]+\.)?wikiloc\.com|loc\.wiki)(\/[^?#]*)?(\?[^#]*)?(?:#.*)?$/i;
const PREFIX_PATTERN = /^(?:.*?https?:\/\/|[("'<«“[]+)/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?)"'>»”\]]+$/;

const SHORT_PATH_PATTERN = /^\/t\/(\d+)\/?$/;
/** A slug contains other numbers; the id is the last. A trail's photos lie below its path. */
const SLUG_PATH_PATTERN = /^\/[^/]+\/[^/]*-(\d+)(?=(?:\/photo-\d+)?\/?$)/;
const ACTION_PATH_PATTERN =
  /^\/wikiloc\/(?:view|spatialArtifacts|open-trail-link|embedv2|download)\.do$/;
const ID_PARAMETER_PATTERN = /[?&]id=(\d+)(?:&|$)/;
const TRAIL_PAGE_PATH = '/wikiloc/view.do';

export interface WikilocTrail {
  kind: 'trail';
  trailId: string;
  /** The trail's own page, which has the Download button. */
  url: string;
}

export type WikilocLink = WikilocTrail | { kind: 'notTrail' | 'notWikiloc' };

/** Finds the first trail in a pasted link or in the sentence that Wikiloc's app shares. */
export function parseWikilocText(text: string): WikilocLink {
  const links = text.slice(0, MAX_TEXT_LENGTH).split(/\s+/).map(parseWord);
  return (
    links.find(link => link.kind === 'trail') ??
    links.find(link => link.kind === 'notTrail') ?? { kind: 'notWikiloc' }
  );
}

/** Shortens a trail's `url` for display: no scheme, and no parameter except the trail's id. */
export function formatTrailUrl(url: string): string {
  const address = url.replace(/^https:\/\/|\?.*$/g, '');
  const trailId = ID_PARAMETER_PATTERN.exec(url)?.[1];
  return trailId ? `${address}?id=${trailId}` : address;
}

// React Native's URL class is an approximation that misreads some hosts.
function parseWord(word: string): WikilocLink {
  const address = word.replace(PREFIX_PATTERN, '').replace(TRAILING_PUNCTUATION_PATTERN, '');
  const [, host, path = '', query = ''] = ADDRESS_PATTERN.exec(address) ?? [];
  if (!host) {
    return { kind: 'notWikiloc' };
  }
  const hostname = host.toLowerCase();
  const pathPattern = hostname === 'loc.wiki' ? SHORT_PATH_PATTERN : SLUG_PATH_PATTERN;
  const [pagePath, trailId] = ACTION_PATH_PATTERN.test(path)
    ? [TRAIL_PAGE_PATH, ID_PARAMETER_PATTERN.exec(query)?.[1]]
    : (pathPattern.exec(path) ?? []);
  return trailId
    ? { kind: 'trail', trailId, url: `https://${hostname}${pagePath}${query}` }
    : { kind: 'notTrail' };
}
