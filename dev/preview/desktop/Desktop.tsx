import { useRef } from 'react';

import './desktop.css';
import { DeviceSwitches } from './DeviceSwitches';
import { ShareForm } from './ShareForm';
import { TestLogins } from './TestLogins';

export function Desktop() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  return (
    <main className="desktop">
      <iframe ref={frameRef} title="Voral" src="/" />
      <aside>
        <h1>Voral preview</h1>
        <TestLogins />
        <DeviceSwitches />
        <ShareForm getControls={() => frameRef.current?.contentWindow?.voralPreview} />
      </aside>
    </main>
  );
}
