import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import GenerateModal from '../../groups/components/GenerateModal';

const NoBracketState = ({ event, canManage, isCompact = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isGenerating, setIsGenerating] = useState(false);
  const openGroups = () => navigation.navigate('Groups', { eventId: event.id });

  if (event.format === 'meetup') {
    return (
      <EmptyState
        icon="table-chair"
        title={t('bracket.empty.meetupTitle')}
        message={t('bracket.empty.meetupMessage')}
        actionLabel={t('bracket.empty.meetupAction')}
        onAction={openGroups}
        isCompact={isCompact}
      />
    );
  }
  return (
    <EmptyState
      icon="tournament"
      title={t('bracket.empty.title')}
      message={t(canManage ? 'bracket.empty.organizerMessage' : 'bracket.empty.viewerMessage')}
      actionLabel={canManage && t(`groups.generate.actions.${event.format}`)}
      onAction={() => setIsGenerating(true)}
      isCompact={isCompact}
    >
      {canManage && (
        <>
          <Button variant="text" label={t('bracket.empty.groupsAction')} onPress={openGroups} />
          <GenerateModal
            event={event}
            isVisible={isGenerating}
            onClose={() => setIsGenerating(false)}
          />
        </>
      )}
    </EmptyState>
  );
};

export default NoBracketState;
