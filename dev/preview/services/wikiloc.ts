export function findTrailId(url: URL): string | undefined {
  if (!/(^|\.)(wikiloc\.com|loc\.wiki)$/.test(url.hostname)) {
    return undefined;
  }
  return (url.searchParams.get('id') ?? url.pathname).match(/(\d+)\/?$/)?.[1];
}

/** Gives the tracks of `sampleGpx` the creator and the metadata of a Wikiloc download. */
export function createWikilocGpx(sampleGpx: string, trailId: string): string {
  const tracks = sampleGpx.slice(sampleGpx.indexOf('<trk>'), sampleGpx.lastIndexOf('</gpx>'));
  const escapedName = tracks.match(/<name>(.*?)<\/name>/)?.[1] ?? trailId;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx creator="Wikiloc - https://www.wikiloc.com" version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    <name>Wikiloc - ${escapedName}</name>
    <author><name>Sample rider</name><link href="https://www.wikiloc.com/wikiloc/user.do?id=1"/></author>
    <link href="https://www.wikiloc.com/cycling-trails/sample-trail-${trailId}"/>
  </metadata>
  ${tracks}
</gpx>
`;
}
