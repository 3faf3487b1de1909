import useAction from '../../api/useAction';
import { useServices } from '../../services/ServicesContext';
import { useCreateResultsExportMutation } from './api';

/** `exportResults` opens a signed link to the CSV file, which the browser downloads. */
const useExportResults = (eventId) => {
  const { links } = useServices();
  const [createExport, { isLoading }] = useAction(useCreateResultsExportMutation);

  const exportResults = async () => {
    const { data } = await createExport({ eventId });
    if (data) {
      await links.openUrl(data.url);
    }
  };

  return { exportResults, isExporting: isLoading };
};

export default useExportResults;
