import { useDispatch } from 'react-redux';

import { baseApi } from '../../api/baseApi';
import { useSocketEvent } from '../../services/socketHooks';
import { getReportTags } from './api';

const useReportEffects = () => {
  const dispatch = useDispatch();

  useSocketEvent('report:updated', ({ eventId }) =>
    dispatch(baseApi.util.invalidateTags(getReportTags(eventId))),
  );
};

export default useReportEffects;
