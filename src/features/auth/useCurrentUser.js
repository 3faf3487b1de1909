import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../../store/sessionSlice';

const useCurrentUser = () => useSelector(selectCurrentUser);

export default useCurrentUser;
