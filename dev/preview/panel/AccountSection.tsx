import { beginSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../server/testLogins';
import type { PhoneProps } from './phoneHandle';

export function AccountSection({ phone: { runtime } }: PhoneProps): ReactElement {
  const [outcome, setOutcome] = useState('Password reset codes appear in the terminal.');

  async function signIn(email: string, password: string): Promise<void> {
    try {
      const { token } = await runtime.services.api.logIn({ email, password });
      await runtime.store.dispatch(beginSession(token));
      setOutcome(`Signed in as ${email}, password ${password}`);
    } catch (error) {
      setOutcome(String(error));
    }
  }

  return (
    <section>
      <h2>Test logins</h2>
      <div className="row">
        {Object.values(TEST_LOGINS).map(({ displayName, email, password }) => (
          <button key={email} onClick={() => signIn(email, password)}>
            {displayName}
          </button>
        ))}
      </div>
      <p>{outcome}</p>
    </section>
  );
}
