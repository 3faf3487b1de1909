import { cleanup } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where the timers of navigators, lists
// and modals update the tree outside act(). This hook is registered first and does not yield.
afterEach(cleanup);

// RTK Query and redux-persist cannot be stopped, and their timers run for up to 800 ms after an
// unmount. Jest force-exits a worker that is still running 500 ms after its last test.
const timers = [];
for (const functionName of ['setTimeout', 'setInterval']) {
  global[functionName] = new Proxy(global[functionName], {
    apply: (startTimer, _receiver, args) => {
      const timer = startTimer(...args);
      timers.push(timer);
      return timer;
    },
  });
}
afterAll(() => timers.forEach((timer) => timer.close()));
