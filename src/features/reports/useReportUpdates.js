import useSocketInvalidation from '../../api/useSocketInvalidation';
import { listReportTags } from './api';

const useReportUpdates = () =>
  useSocketInvalidation('report:updated', ({ eventId }) => listReportTags(eventId));

export default useReportUpdates;
