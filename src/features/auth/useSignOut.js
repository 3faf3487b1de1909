import { useRuntime } from '../../store/RuntimeContext';

/** Returns a function that clears the tokens and the cache at once. Queued scores stay. */
const useSignOut = () => useRuntime().session.signOut;

export default useSignOut;
