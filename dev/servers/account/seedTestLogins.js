import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { TEST_LOGINS } from '../../testLogins';

export default async function seedTestLogins({ projectId }) {
  const auth = getAuth(initializeApp({ projectId }));
  const { notFound } = await auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  for (const { email, password } of TEST_LOGINS) {
    if (notFound.some((identifier) => identifier.email === email)) {
      await auth.createUser({ email, password, emailVerified: true });
    }
  }
}
