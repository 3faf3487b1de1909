import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../api/useAction';
import { useToast } from '../../components';
import { isProviderCallback } from '../../navigation/linkPaths';
import useIncomingLinks from '../../navigation/useIncomingLinks';
import { useServices } from '../../services/ServicesContext';
import useOpenUrl from '../../services/useOpenUrl';
import { useRuntime } from '../../store/RuntimeContext';
import { useSignInWithProviderMutation, useStartProviderSignInMutation } from './api';

// The verifier is stored because the OS can terminate the app while the browser is in front.
const VERIFIER_KEY = 'providerVerifier';

/** Opens the provider in the browser, and signs in when the server's callback link arrives. */
const useProviderSignIn = () => {
  const { i18n } = useTranslation();
  const { storage } = useServices();
  const openUrl = useOpenUrl();
  const { session } = useRuntime();
  const { showError } = useToast();
  const [startAttempt, attemptState] = useAction(useStartProviderSignInMutation);
  const [signIn, signInState] = useAction(useSignInWithProviderMutation);

  const startProviderSignIn = async () => {
    const { data: attempt } = await startAttempt({ body: { language: i18n.language } });
    if (attempt) {
      await storage.setItem(VERIFIER_KEY, attempt.verifier);
      await openUrl(attempt.authorizationUrl);
    }
  };

  const handlePath = useCallback(
    async (path) => {
      const verifier = isProviderCallback(path) && (await storage.getItem(VERIFIER_KEY));
      if (!verifier) {
        return;
      }
      await storage.removeItem(VERIFIER_KEY);
      const query = new URLSearchParams(path.split('?')[1]);
      if (!query.has('code')) {
        showError({ code: query.get('error') });
        return;
      }
      const { data: tokens } = await signIn({ body: { code: query.get('code'), verifier } });
      if (tokens) {
        await session.start(tokens).catch(showError);
      }
    },
    [session, showError, signIn, storage],
  );
  useIncomingLinks(handlePath);

  return { startProviderSignIn, isLoading: attemptState.isLoading || signInState.isLoading };
};

export default useProviderSignIn;
