import { useEffect, useState } from 'react';

import testAccounts from '../../test-accounts.json';
import { previewConfig } from '../previewConfig';

const POLL_INTERVAL_MS = 2_000;
const LISTED_ACCOUNT_COUNT = 2;

async function describeLastEmail(): Promise<string> {
  try {
    const response = await fetch(`${previewConfig.apiUrl}/dev/emails`);
    const { emails } = (await response.json()) as { emails: { to: string; code: string }[] };
    return emails[0] ? `${emails[0].code} for ${emails[0].to}` : 'none';
  } catch {
    return 'unavailable offline';
  }
}

export function AccountsPanel() {
  const [lastEmail, setLastEmail] = useState('none');

  useEffect(() => {
    const timer = setInterval(() => void describeLastEmail().then(setLastEmail), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Test logins</h2>
      {testAccounts.slice(0, LISTED_ACCOUNT_COUNT).map(({ email }) => (
        <div key={email} className="preview-row">
          <code>{email}</code>
          <span>
            code <code>000000</code>
          </span>
        </div>
      ))}
      <p>
        Any other address gets an empty account.
        <br />
        Last emailed code: {lastEmail}
      </p>
    </section>
  );
}
