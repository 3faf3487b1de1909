import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme';

/** Returns a RefreshControl that spins until the promise from `onRefresh` settles. */
export const useRefreshControl = (onRefresh) => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.brandText}
        colors={[colors.onBrand]}
        progressBackgroundColor={colors.brand}
      />
    )
  );
};
