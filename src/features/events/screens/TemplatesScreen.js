import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import {
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  SkeletonList,
  useSelection,
} from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useDeleteTemplateMutation, useListTemplatesQuery } from '../api';
import EventCover from '../components/EventCover';

const COVER_SIZE = 60;

const TemplatesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const templates = useListTemplatesQuery();
  const {
    item: selectedTemplate,
    isOpen: isConfirming,
    selectItem,
    closeSelection,
  } = useSelection();
  const [deleteTemplate, { isLoading }] = useAction(useDeleteTemplateMutation, {
    successMessage: t('events.templates.deleted'),
  });

  const confirmDeletion = async () => {
    const { error } = await deleteTemplate({ templateId: selectedTemplate.id });
    if (!error) {
      closeSelection();
    }
  };

  const describeSnapshot = ({ gameTitle, format, maxParticipants }) => {
    const setup = joinDetails([
      format && t(`events.formats.${format}`),
      maxParticipants && t('events.templates.capacity', { max: maxParticipants }),
    ]);
    return [gameTitle, setup].filter(Boolean).join('\n');
  };

  const renderTemplate = ({ item: template }) => (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        leading={<EventCover event={template} size={COVER_SIZE} />}
        title={template.name}
        subtitle={describeSnapshot(template.snapshot)}
        label={t('events.templates.use', { name: template.name })}
        onPress={() => navigation.navigate('EventEditor', { templateId: template.id })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('events.templates.delete', { name: template.name })}
            onPress={() => selectItem(template)}
          />
        }
      />
    </Card>
  );

  return (
    <Screen
      title={t('events.templates.title')}
      subtitle={templates.data?.items.length > 0 && t('events.templates.subtitle')}
    >
      <PagedList
        query={templates}
        renderItem={renderTemplate}
        skeleton={<SkeletonList variant="block" height={88} />}
        empty={
          <EmptyState
            icon="content-copy"
            title={t('events.templates.emptyTitle')}
            message={t('events.templates.emptyMessage')}
            actionIcon="plus"
            actionLabel={t('events.createEvent')}
            onAction={() => navigation.navigate('EventEditor')}
          />
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title={t('events.templates.deleteTitle', { name: selectedTemplate?.name })}
        message={t('events.templates.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        isLoading={isLoading}
        onConfirm={confirmDeletion}
        onClose={closeSelection}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.xs },
});

export default TemplatesScreen;
