import { useFontScale } from '../../components';
import { sizes } from '../../theme';

const CAPTION_HEIGHT = 26;
const SIDE_HEIGHT = 38;

/** Returns the heights in dp that align a match card with the tree's connectors at any text size. */
const useMatchMetrics = () => {
  const scale = useFontScale();
  const captionHeight = CAPTION_HEIGHT * scale;
  const sideHeight = SIDE_HEIGHT * scale;
  const cardHeight = 2 * sideHeight + 3 * sizes.border;

  return {
    captionHeight,
    sideHeight,
    cardHeight,
    matchHeight: captionHeight + cardHeight,
    cardCenter: captionHeight + cardHeight / 2,
  };
};

export default useMatchMetrics;
