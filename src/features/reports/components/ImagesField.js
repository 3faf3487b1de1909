import { StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, Icon, IconButton, Text, Touchable } from '../../../components';
import usePickImages from '../../../services/usePickImages';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../theme';
import ImageRow, { MAX_IMAGE_COUNT } from './ImageRow';
import ImageTile from './ImageTile';

const ImagesField = ({ control }) => {
  const { t } = useTranslation();
  const pickImages = usePickImages();
  const { field, fieldState } = useController({ control, name: 'images' });
  const images = field.value;

  const addImages = async () => {
    const pickedImages = await pickImages(MAX_IMAGE_COUNT - images.length);
    field.onChange([...images, ...pickedImages].slice(0, MAX_IMAGE_COUNT));
  };

  return (
    <FieldFrame
      label={t('reports.evidence.title')}
      hint={t('reports.form.imagesHint', { max: MAX_IMAGE_COUNT })}
      error={fieldState.error?.message}
    >
      <ImageRow>
        {images.map((image, index) => (
          <ImageTile key={index} uri={image.uri}>
            <IconButton
              variant="cover"
              icon="close"
              label={t('reports.form.removeImage', { number: index + 1 })}
              onPress={() => field.onChange(images.filter((other) => other !== image))}
              style={styles.remove}
            />
          </ImageTile>
        ))}
        {images.length < MAX_IMAGE_COUNT && (
          <Touchable label={t('reports.form.addImages')} onPress={addImages}>
            <ImageTile>
              <Icon name="image-plus-outline" size={28} color="brandText" />
              <Text
                variant="captionStrong"
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.addLabel}
              >
                {t('reports.form.addImages')}
              </Text>
            </ImageTile>
          </Touchable>
        )}
      </ImageRow>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  remove: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
  addLabel: { padding: spacing.xs },
});

export default ImagesField;
