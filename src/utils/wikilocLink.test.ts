import { formatTrailUrl, parseWikilocText } from './wikilocLink';

test.each([
  'https://www.wikiloc.com/cycling-trails/coll-dordino-4815162',
  'https://es.wikiloc.com/rutas-mountain-bike/3-puertos-2027-en-120-km-4815162',
  'https://ca.wikiloc.com/rutes-btt/volta-als-%C3%A0ngels-4815162/',
  'https://gl.wikiloc.com/rutas-ciclismo/ruta-4815162?utm_source=7#wp-99',
  'https://pt.wikiloc.com/trilhas-ciclismo/volta-4815162/photo-77',
  'http://wikiloc.com/wikiloc/view.do?id=4815162',
  'https://www.wikiloc.com/wikiloc/spatialArtifacts.do?event=view&id=4815162&measures=on',
  'https://www.wikiloc.com/wikiloc/open-trail-link.do?userid=9&id=4815162',
  'https://www.wikiloc.com/wikiloc/embedv2.do?id=4815162&elevation=on',
  'https://www.wikiloc.com/wikiloc/download.do?id=4815162',
  'https://loc.wiki/t/4815162',
  'loc.wiki/t/4815162?h=a1&wa=sc&la=es&og=1',
  '  HTTPS://ES.WIKILOC.COM/rutas-ciclismo/ruta-4815162\n',
  '¡Mira esta ruta de @Wikiloc! https://loc.wiki/t/4815162?wa=sc (Etapa 2 (120 km) - 2027)',
  'Dissabte:https://loc.wiki/t/4815162.',
  'la ruta (loc.wiki/t/4815162)',
  'De https://loc.wiki/u/12 ve https://loc.wiki/t/4815162',
])('finds the trail id in %j', text => {
  expect(parseWikilocText(text)).toMatchObject({ kind: 'trail', trailId: '4815162' });
});

test.each([
  ['keeps the query', 'loc.wiki/t/7?h=a1&wa=sc', 'https://loc.wiki/t/7?h=a1&wa=sc'],
  ['uses HTTPS', 'http://es.wikiloc.com/rutas-btt/a-7', 'https://es.wikiloc.com/rutas-btt/a-7'],
  [
    'is not a photo',
    'es.wikiloc.com/rutas-btt/a-7/photo-8',
    'https://es.wikiloc.com/rutas-btt/a-7',
  ],
  [
    'is not an embedded map',
    'https://wikiloc.com/wikiloc/embedv2.do?id=7',
    'https://wikiloc.com/wikiloc/view.do?id=7',
  ],
])('the address to open %s', (_name, text, expected) => {
  expect(parseWikilocText(text).url).toBe(expected);
});

test.each([
  'https://loc.wiki/u/4815162',
  'https://www.wikiloc.com/wikiloc/user.do?id=4815162',
  'https://es.wikiloc.com/rutas/ciclismo/espana/cataluna',
  'https://www.wikiloc.com/trails/cycling/france/paris-15',
  'https://www.wikiloc.com/wikiloc/view.do?id=12x',
  'wikiloc.com',
])('%s is not a trail', text => {
  expect(parseWikilocText(text)).toEqual({ kind: 'notTrail' });
});

test.each([
  'https://notwikiloc.com/cycling-trails/a-7',
  'https://wikiloc.com.example.test/cycling-trails/a-7',
  'https://wikiloc.com@example.test/cycling-trails/a-7',
  'https://example.test\\.wikiloc.com/cycling-trails/a-7',
  'https://example.test/wikiloc.com/a-7',
  'https://example.test/?to=https://loc.wiki/t/7',
  'https://w\u0456kiloc.com/cycling-trails/a-7',
  'https://bloc.wiki/t/7',
  'ftp://loc.wiki/t/7',
  'See you at eight',
  '',
])('%j is not from Wikiloc', text => {
  expect(parseWikilocText(text)).toEqual({ kind: 'notWikiloc' });
});

test('no character inserted into a link makes it open another host', () => {
  const link = 'https://es.wikiloc.com/rutas-btt/a-7?h=1';
  const texts = [...link].flatMap((_character, index) =>
    [...'@\\/.:#?%-x '].map(character => link.slice(0, index) + character + link.slice(index)),
  );

  const domains = texts
    .map(parseWikilocText)
    .filter(({ kind }) => kind === 'trail')
    .map(({ url }) => new URL(url).hostname.split('.').slice(-2).join('.'));

  expect(new Set(domains)).toEqual(new Set(['wikiloc.com']));
});

test.each([
  ['https://loc.wiki/t/4815162?h=a1&wa=sc', 'loc.wiki/t/4815162'],
  ['https://wikiloc.com/wikiloc/view.do?h=a1&id=48', 'wikiloc.com/wikiloc/view.do?id=48'],
])('formats %s as %s', (url, expected) => {
  expect(formatTrailUrl(url)).toBe(expected);
});
