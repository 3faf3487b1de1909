import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { selectCurrentUserId, selectHasProfile } from '../store/sessionSlice';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';

const RootNavigator = () => {
  const { crashReports } = useServices();
  const userId = useSelector(selectCurrentUserId);
  const hasProfile = useSelector(selectHasProfile);

  useEffect(() => {
    crashReports.setUserId(userId);
  }, [crashReports, userId]);

  return hasProfile ? <MainNavigator key={userId} /> : <AuthNavigator />;
};

export default RootNavigator;
