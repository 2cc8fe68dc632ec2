import { useEffect, useState } from 'react';

import type { DocumentPicker } from '../../../src/services';
import { fetchSampleFile, fetchSamples, type Sample } from '../devServer';
import { importBrowserFile } from './files';
import { closeOverlay, openOverlay } from './SystemOverlay';

export const documentPicker: DocumentPicker = {
  async pickFile() {
    const file = await new Promise<File | undefined>(resolve =>
      openOverlay({
        title: 'Files',
        content: <FileChoices onPick={resolve} />,
        dismissLabel: 'Cancel',
        onDismiss: () => resolve(undefined),
      }),
    ).finally(closeOverlay);
    return file ? importBrowserFile(file) : null;
  },
};

function FileChoices({ onPick }: { onPick: (file: File | Promise<File> | undefined) => void }) {
  const [samples, setSamples] = useState<Sample[]>([]);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    fetchSamples().then(setSamples, setLoadError);
  }, []);

  return (
    <>
      <label>
        Choose a file
        <input type="file" onChange={event => onPick(event.target.files?.[0])} />
      </label>
      {samples.length > 0 && <h2>Sample routes</h2>}
      {samples.map(sample => (
        <button key={sample.fileName} onClick={() => onPick(fetchSampleFile(sample))}>
          {sample.name}
        </button>
      ))}
      {loadError && <p>No sample routes. {loadError.message}</p>}
    </>
  );
}
