import { parseGpxName } from './gpxName';

test.each([
  [
    "prefers the track's name",
    '<gpx><metadata><name>Wikiloc - A</name></metadata><trk><name>Ordino</name></trk></gpx>',
  ],
  ["reads a route's name", '<gpx><rte><name>Ordino</name></rte></gpx>'],
  ['skips a blank name', '<gpx><name>Ordino</name><trk><name> </name></trk></gpx>'],
  ['reads CDATA', '<gpx><trk><name><![CDATA[Ordino]]></name></trk></gpx>'],
  ['reads prefixed elements', '<g:gpx xmlns:g="x"><g:trk><g:name>Ordino</g:name></g:trk></g:gpx>'],
  ['skips a byte order mark', '\uFEFF\n<?xml version="1.0"?><gpx><name>Ordino</name></gpx>'],
])('%s', (_name, text) => {
  expect(parseGpxName(text)).toBe('Ordino');
});

test.each([
  ['only named waypoints', '<gpx><wpt><name>Font</name></wpt></gpx>'],
  ['a file that is cut short', '<gpx><trk><name>Ordino</name><trkseg><trk'],
  ['text that is not XML', 'Ordino'],
  ['a name in another encoding', '<gpx><name>\uFFFDngels</name></gpx>'],
])('finds no name in %s', (_name, text) => {
  expect(parseGpxName(text)).toBeNull();
});

test('cuts a name at 120 characters', () => {
  expect(parseGpxName(`<gpx><name>${'a'.repeat(121)}</name></gpx>`)).toHaveLength(120);
});
