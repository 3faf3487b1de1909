import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Icon, Spinner, Text, Touchable } from '../../../components';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import useEvidenceImage from '../useEvidenceImage';
import ImageTile from './ImageTile';
import ZoomableImage from './ZoomableImage';

/** A thumbnail of the evidence at `path` that opens the image at full size. */
const EvidenceImage = ({ path, label }) => {
  const { t } = useTranslation();
  const { uri, hasFailed, retry } = useEvidenceImage(path);
  const [isOpen, setIsOpen] = useState(false);

  if (hasFailed) {
    return (
      <Touchable label={t('reports.evidence.retry', { image: label })} onPress={retry}>
        <ImageTile>
          <Icon name="image-broken-variant" size={28} color="textSecondary" />
          <Text
            variant="captionStrong"
            color="brandText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('common.actions.retry')}
          </Text>
        </ImageTile>
      </Touchable>
    );
  }
  if (!uri) {
    return (
      <ImageTile>
        <Spinner />
      </ImageTile>
    );
  }
  return (
    <>
      <Touchable label={label} onPress={() => setIsOpen(true)}>
        <ImageTile uri={uri} />
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        isScrollable={false}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <ZoomableImage uri={uri} label={label} />
      </BottomSheet>
    </>
  );
};

export default EvidenceImage;
