import useOpenUrl from '../services/useOpenUrl';
import useAction from './useAction';

/** Wraps a mutation that responds with a signed `url`, and opens that URL in the browser. */
const useDownload = (useMutation) => {
  const openUrl = useOpenUrl();
  const [createLink, mutationState] = useAction(useMutation);

  const downloadFile = async (args) => {
    const { data } = await createLink(args);
    if (data) {
      await openUrl(data.url);
    }
  };

  return [downloadFile, mutationState];
};

export default useDownload;
