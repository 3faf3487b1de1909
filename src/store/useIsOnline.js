import { useSelector } from 'react-redux';

import { selectIsOnline } from './connectionSlice';

const useIsOnline = () => useSelector(selectIsOnline);

export default useIsOnline;
