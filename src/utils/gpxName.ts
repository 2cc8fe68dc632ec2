import { DOMParser, onErrorStopParsing, ParseError, type Document } from '@xmldom/xmldom';

import { MAX_ROUTE_NAME_LENGTH } from './importCandidate';

/** In order of preference. GPX 1.0 has its name directly under the root. */
const NAME_PARENTS = ['trk', 'rte', 'metadata', 'gpx'];
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Null when the text is not well-formed XML, has no name, or was not encoded as UTF-8. */
export function parseGpxName(text: string): string | null {
  const elements = [...(parseXml(text)?.getElementsByTagNameNS('*', 'name') ?? [])];
  const name = NAME_PARENTS.map(parentName =>
    elements.find(element => element.parentNode?.localName === parentName)?.textContent?.trim(),
  ).find(Boolean);
  if (!name || name.includes(REPLACEMENT_CHARACTER)) {
    return null;
  }
  return [...name.replace(/\s+/g, ' ')].slice(0, MAX_ROUTE_NAME_LENGTH).join('');
}

function parseXml(text: string): Document | null {
  try {
    // xmldom rejects a byte order mark or whitespace before the declaration; trim removes both.
    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text.trim(), 'text/xml');
  } catch (error) {
    if (error instanceof ParseError) {
      return null;
    }
    throw error;
  }
}
