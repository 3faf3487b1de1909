import { useToast } from '../components';
import { useServices } from './ServicesContext';

/** Returns `shareText({title, text, url})` and `copyText(text, successMessage)`. Neither rejects. */
const useSharing = () => {
  const { clipboard, share } = useServices();
  const { showToast, showError } = useToast();

  return {
    shareText: (content) => share.shareText(content).catch(showError),
    copyText: (text, successMessage) =>
      clipboard.copyText(text).then(() => showToast(successMessage), showError),
  };
};

export default useSharing;
