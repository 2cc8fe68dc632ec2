import { useState, type ChangeEvent, type FormEvent } from 'react';

import type { PreviewControls } from '../controls.types';

const SAMPLE_TEXT = '¡Mira esta ruta de @Wikiloc! https://loc.wiki/t/12345678 (Ruta de ejemplo)';

export function ShareForm({ getControls }: { getControls: () => PreviewControls | undefined }) {
  const [text, setText] = useState(SAMPLE_TEXT);

  async function shareFile({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) {
      await getControls()?.shareFile(file.name, file);
    }
    // Choosing the same file again must fire another change event.
    target.value = '';
  }

  function shareText(event: FormEvent) {
    event.preventDefault();
    getControls()?.shareText(text);
  }

  return (
    <section>
      <h2>Share to the app</h2>
      <input type="file" aria-label="Share a file" onChange={shareFile} />
      <form onSubmit={shareText}>
        <input aria-label="Text" value={text} onChange={event => setText(event.target.value)} />
        <button>Share text</button>
      </form>
    </section>
  );
}
