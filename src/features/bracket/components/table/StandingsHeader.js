import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fill, Text } from '../../../../components';
import { useStyles } from '../../../../theme';
import { useBracket } from '../../BracketContext';
import { getGroupName } from '../../names';
import useStandingColumns from './useStandingColumns';

const StandingsHeader = () => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { bracket } = useBracket();
  const { columns } = useStandingColumns();
  const group = bracket.groups.find(({ id }) => id === bracket.groupId);

  return (
    <View style={styles.header}>
      <Fill>
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {getGroupName(group, t) ?? t('bracket.table')}
        </Text>
      </Fill>
      {columns.map(({ key, width }) => (
        <Text
          key={key}
          aria-hidden
          variant="caption"
          color="textSecondary"
          align="center"
          style={{ width }}
        >
          {t(`bracket.columns.${key}`)}
        </Text>
      ))}
    </View>
  );
};

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      borderWidth: sizes.border,
      borderColor: colors.border,
      borderTopLeftRadius: radii.md,
      borderTopRightRadius: radii.md,
      backgroundColor: colors.card,
    },
  });

export default StandingsHeader;
