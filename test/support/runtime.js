import { createRuntime } from '../../src/store/createRuntime';
import { createTestEnvironment } from './environment';

const waitForRehydration = (persistor) =>
  new Promise((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stopRuntime) => stopRuntime())));

const startRuntime = async (environment) => {
  const runtime = createRuntime(environment.services);
  await waitForRehydration(runtime.persistor);
  await runtime.restoreSession();
  const unsubscribe = runtime.subscribeToDevice();

  const stopRuntime = async () => {
    unsubscribe();
    runtime.persistor.pause();
    await runtime.persistor.flush();
  };
  stopFunctions.push(stopRuntime);

  const restartRuntime = async () => {
    await stopRuntime();
    return startRuntime(environment);
  };
  return { ...environment, ...runtime, dispatch: runtime.store.dispatch, restartRuntime };
};

/** Starts the store and the session without any UI. `restartRuntime` keeps only the storage. */
export const createTestRuntime = async (options) => {
  const runtime = await startRuntime(await createTestEnvironment(options));
  await runtime.session.getAccessToken();
  return runtime;
};
