import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Fill, Icon, Text } from '../../../../components';
import { useStyles } from '../../../../theme';
import { getDisplayName } from '../../../../utils/displayName';
import { findChampion } from '../../placings';

/** Without a single champion, the banner only announces the results. */
const ChampionBanner = ({ placings, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const champion = findChampion(placings);
  const caption = t(champion ? 'bracket.champion' : 'bracket.results.finished');
  const title = champion ? getDisplayName(champion, t) : t('bracket.results.title');

  return (
    <Card accessible label={`${caption}, ${title}`} onPress={onPress} style={styles.banner}>
      <Icon name="trophy" size={32} color="onBrand" />
      <Fill>
        <Text variant="overline" color="onBrand">
          {caption}
        </Text>
        <Text variant="heading" color="onBrand" numberOfLines={1}>
          {title}
        </Text>
      </Fill>
      {onPress && <Icon name="chevron-right" size={24} color="onBrand" />}
    </Card>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.sm,
      borderColor: colors.brand,
      backgroundColor: colors.brand,
    },
  });

export default ChampionBanner;
