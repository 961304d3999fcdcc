import { EMULATOR_PROJECT_ID, type EmulatorAddress } from '../emulatorAddress';
import { TEST_LOGINS } from '../testLogins';

/** Creates each test login that the Auth emulator does not have yet. */
export async function seedTestLogins({ host, ports }: EmulatorAddress): Promise<void> {
  const url = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${EMULATOR_PROJECT_ID}`;
  for (const login of TEST_LOGINS) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(login),
    });
    const { error } = await response.json();
    if (error && error.message !== 'EMAIL_EXISTS') {
      throw new Error(`Cannot create test login ${login.email}: ${error.message}`);
    }
  }
}
