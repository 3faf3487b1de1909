import { createFakeApi } from '../../dev/fakeApi';
import { buildUser } from '../../dev/fakeApi/handlers/auth';
import { createTestServices } from './createTestServices';

/**
 * Creates device services that reach a fake API. `user` is signed in, unless it is null; its
 * fields override those of a default account. `path` is the link that launches the app.
 */
export const createTestEnvironment = async ({ user = {}, path, handlers, services } = {}) => {
  const fakeApi = createFakeApi({ user: user && buildUser(user), handlers });
  const environment = createTestServices({
    initialUrl: path && `roundcall://${path.replace(/^\//, '')}`,
    ...fakeApi.services,
    ...services,
  });
  if (user) {
    await environment.services.tokenStorage.saveTokens({ refreshToken: 'refresh' });
  }
  return { ...environment, fakeApi };
};
