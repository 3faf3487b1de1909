import { useToast } from '../../components';
import { useRuntime } from '../../store/RuntimeContext';

/** Returns a function that clears the tokens and the cache at once. Queued scores stay. */
const useSignOut = () => {
  const { session } = useRuntime();
  const { showError } = useToast();
  return () => session.signOut().catch(showError);
};

export default useSignOut;
