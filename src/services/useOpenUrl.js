import { useToast } from '../components';
import { useServices } from './ServicesContext';

/** Returns a function that opens a URL outside the app, and shows an error when nothing can. */
const useOpenUrl = () => {
  const { links } = useServices();
  const { showError } = useToast();
  return (url) => links.openUrl(url).catch(() => showError({ code: 'link_not_opened' }));
};

export default useOpenUrl;
