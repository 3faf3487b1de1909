import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useIsLargeText } from '../useFontScale';
import Icon from './Icon';
import IconTile from './IconTile';
import { Fill, Row } from './layout';
import Text from './Text';
import Touchable from './Touchable';

/** `trailing` is rendered outside the pressable area, so it can contain buttons. */
const ListRow = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  value,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing,
  style,
  ...touchableProps
}) => {
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const valueText = value !== undefined && (
    <Text variant="bodySmall" color="textSecondary" style={!isLargeText && styles.trailingValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'error' : tone} /> : leading}
      <Fill>
        <Text
          variant="bodyStrong"
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={isLargeText ? undefined : 2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </Fill>
      {!isLargeText && valueText}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return (
    <Row wrap={isLargeText} justify="flex-end" style={[isLargeText && styles.wrappedRow, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing}
    </Row>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  // A switch or an icon button still fits beside this width. Anything wider goes below.
  wideContent: { flexBasis: '75%' },
  wrappedRow: { rowGap: 0, paddingVertical: spacing.xs },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
});

export default ListRow;
