import { useWindowDimensions } from 'react-native';

import { useFontScale, useIsLargeText } from '../../../../components';
import { useBracket } from '../../BracketContext';

/** Below this width in dp, relative to the text size, the table shows fewer columns. */
const COMPACT_WIDTH = 360;

const COLUMN_WIDTHS = {
  played: 24,
  wins: 24,
  draws: 24,
  losses: 24,
  difference: 36,
  opponentPoints: 36,
  points: 34,
};

/** Returns `{columns: [{key, width}], isCompact}` for the table of the current bracket. */
const useStandingColumns = () => {
  const { format } = useBracket().bracket;
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const isCompact = width / fontScale < COMPACT_WIDTH;
  const keys = [
    ...(isLargeText ? [] : ['played']),
    ...(isCompact ? [] : ['wins', 'draws', 'losses']),
    format === 'swiss' ? 'opponentPoints' : 'difference',
    'points',
  ];

  return {
    isCompact,
    columns: keys.map((key) => ({ key, width: COLUMN_WIDTHS[key] * fontScale })),
  };
};

export default useStandingColumns;
