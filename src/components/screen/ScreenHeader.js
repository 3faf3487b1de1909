import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../theme';
import { Fill, Row } from '../basics/layout';
import Text from '../basics/Text';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import BackButton from './BackButton';

const ScreenHeader = ({
  title,
  subtitle,
  isTab = false,
  leading = isTab ? 'none' : 'back',
  onBack,
  actions,
  style,
}) => {
  const { t } = useTranslation();
  const pushedVariant = useIsNarrowScreen() ? 'subheading' : 'heading';

  return (
    <Row gap="md" style={[styles.header, style]}>
      {leading !== 'none' && (
        <BackButton
          icon={leading === 'close' ? 'close' : 'chevron-left'}
          label={t(`common.actions.${leading}`)}
          onPress={onBack}
        />
      )}
      <Fill>
        {Boolean(title) && (
          <Text
            role="heading"
            variant={isTab ? 'title' : pushedVariant}
            numberOfLines={subtitle ? 1 : 2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Fill>
      {Boolean(actions) && <Row>{actions}</Row>}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});

export default ScreenHeader;
