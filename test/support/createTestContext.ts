import { createServices } from '@/lib/services/createServices';
import { createFakePlatform, TEST_CONFIG } from '@test/fakes/createFakePlatform';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/**
 * Launches the app's services on `platform`, signed in, with the user's services loaded but not
 * started. The result is also a `UserContext`.
 */
export async function createTestContext(platform = createFakePlatform()) {
  const { fakeApi } = platform;
  const services = createServices(platform, TEST_CONFIG);
  if (!(await services.loadUserServices())) {
    await services.session.signIn(
      fakeApi.server.signIn('camille@lacet.test', { displayName: 'Camille' }),
    );
  }
  const userServices = await services.loadUserServices();
  const session = services.session.store.getState();
  if (!userServices || session.status !== 'signedIn') throw new Error('Sign-in opened no session');

  return { ...services, ...userServices, platform, fakeApi, userId: session.user.id };
}
