import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet, BackButton, Fill, IconButton, Row, Text } from '../../../../components';
import { MAX_BAR_FONT_SCALE, useStyles } from '../../../../theme';
import { isEventOrganizer } from '../../eventRules';
import { getEventTitle } from '../../labels';
import useShareEvent from '../../useShareEvent';
import EventActionsModal from '../EventActionsModal';

export const TOP_BAR_HEIGHT = 60;

/** Floats over the cover, and becomes an opaque header when `isCollapsed`. */
const DetailTopBar = ({ event, isCollapsed }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { shareEvent, copyLink } = useShareEvent(event);
  const [openModal, setOpenModal] = useState(null);
  const variant = isCollapsed ? 'default' : 'cover';

  const closeModal = () => setOpenModal(null);

  return (
    <Row
      style={[
        styles.bar,
        isCollapsed && styles.collapsed,
        { paddingTop: top, minHeight: top + TOP_BAR_HEIGHT },
      ]}
    >
      {isFocused && !isCollapsed && <StatusBar barStyle="light-content" />}
      <BackButton variant={variant} />
      <Fill style={styles.title}>
        {isCollapsed && (
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {getEventTitle(event)}
          </Text>
        )}
      </Fill>
      {event.status !== 'draft' && (
        <IconButton
          icon="share-variant"
          variant={variant}
          label={t('common.actions.share')}
          onPress={() => setOpenModal('share')}
        />
      )}
      {event.status !== 'draft' && event.role !== 'preview' && (
        <IconButton
          icon="flag-outline"
          variant={variant}
          label={t('events.detail.report')}
          onPress={() => navigation.navigate('ReportForm', { eventId: event.id })}
        />
      )}
      {isEventOrganizer(event) && (
        <>
          <IconButton
            icon="dots-horizontal"
            variant={variant}
            label={t('common.actions.more')}
            onPress={() => setOpenModal('actions')}
          />
          <EventActionsModal
            event={event}
            isVisible={openModal === 'actions'}
            onClose={closeModal}
            onDeleted={navigation.popToTop}
          />
        </>
      )}
      <ActionSheet
        isVisible={openModal === 'share'}
        onClose={closeModal}
        title={t('events.share.title')}
        subtitle={
          event.visibility === 'public' ? undefined : t(`events.share.hints.${event.visibility}`)
        }
        actions={[
          {
            label: t('events.share.send'),
            icon: 'share-variant-outline',
            onPress: () => shareEvent(),
          },
          { label: t('events.actions.copyLink'), icon: 'link-variant', onPress: copyLink },
        ]}
      />
    </Row>
  );
};

const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      top: 0,
      right: 0,
      left: 0,
      zIndex: 1,
      paddingHorizontal: spacing.gutter,
      pointerEvents: 'box-none',
    },
    collapsed: {
      borderBottomWidth: sizes.border,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
      pointerEvents: 'auto',
    },
    title: { pointerEvents: 'none' },
  });

export default DetailTopBar;
