import { useEffect, useState } from 'react';

import { fetchLatestCode } from '../devServer';

const TEST_EMAILS = ['new', 'trial', 'free', 'premium', 'moderator'].map(
  name => `${name}@voral.test`,
);
const POLL_INTERVAL_MS = 2_000;

export function TestLogins() {
  const [otherEmail, setOtherEmail] = useState('');

  return (
    <section>
      <h2>Test logins and their latest code</h2>
      {TEST_EMAILS.map(email => (
        <div key={email}>
          <code>{email}</code>
          <LatestCode email={email} />
        </div>
      ))}
      <div>
        <input
          type="email"
          aria-label="Another address"
          placeholder="Another address"
          value={otherEmail}
          onChange={event => setOtherEmail(event.target.value)}
        />
        {otherEmail !== '' && <LatestCode email={otherEmail} />}
      </div>
    </section>
  );
}

function LatestCode({ email }: { email: string }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setInterval(() => {
      fetchLatestCode(email).then(
        code => setText(code ?? ''),
        () => setText('No server'),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [email]);

  return <output>{text}</output>;
}
