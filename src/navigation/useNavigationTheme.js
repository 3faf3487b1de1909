import { useMemo } from 'react';

import { createNavigationTheme, useTheme } from '../theme';

const useNavigationTheme = () => {
  const theme = useTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
};

export default useNavigationTheme;
