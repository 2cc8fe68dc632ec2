import { useState } from 'react';

import { fetchSampleFile, fetchSamples } from '../devServer';
import { receiveFile } from './incomingItems';
import { createWikilocGpx } from './wikiloc';

/** Stands in for a trail's page, the download and "Open with Voral". It never contacts Wikiloc. */
export function WikilocPage({ trailId, onDownload }: { trailId: string; onDownload: () => void }) {
  const [downloadError, setDownloadError] = useState<Error | null>(null);

  async function downloadTrail() {
    const samples = await fetchSamples();
    const sample = samples[Number(trailId) % samples.length];
    if (!sample) {
      throw new Error('GET /dev/samples returned no routes');
    }
    const sampleGpx = await (await fetchSampleFile(sample)).text();
    await receiveFile(new File([createWikilocGpx(sampleGpx, trailId)], sample.fileName));
    onDownload();
  }

  return (
    <>
      <p>
        This page stands in for Wikiloc trail {trailId}. Download opens a sample route in Voral.
      </p>
      <button onClick={() => downloadTrail().catch(setDownloadError)}>Download</button>
      {downloadError && <p role="alert">{downloadError.message}</p>}
    </>
  );
}
