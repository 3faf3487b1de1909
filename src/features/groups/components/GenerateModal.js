import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { Banner, BottomSheet, Button, QueryState, SkeletonList, Text } from '../../../components';
import { useGenerateBracketMutation, useListGroupsQuery } from '../api';
import { getGenerationOptions, INITIAL_CHOICES } from '../generationOptions';
import GenerationFields from './GenerationFields';

const GenerateModal = ({ event, isVisible, onClose, onGenerated }) => {
  const { t } = useTranslation();
  const query = useListGroupsQuery({ eventId: event.id }, { skip: !isVisible });
  const [generateBracket, { isLoading }] = useAction(useGenerateBracketMutation);
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const options =
    query.currentData && getGenerationOptions(event.format, query.currentData, choices);
  const countKey = event.teamSize > 1 ? 'groups.teamCount' : 'groups.playerCount';

  const handleGenerate = async () => {
    const { error } = await generateBracket({ eventId: event.id, body: options.body });
    if (!error) {
      onClose();
      onGenerated?.();
    }
  };

  const footer = options && (
    <Button label={t('groups.generate.confirm')} isLoading={isLoading} onPress={handleGenerate} />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`groups.generate.actions.${event.format}`)}
      subtitle={options && t(countKey, { count: options.competitorCount })}
      footer={footer}
      onClose={onClose}
    >
      {event.pendingCount > 0 && (
        <Banner message={t('groups.generate.pending', { count: event.pendingCount })} />
      )}
      <QueryState query={query} skeleton={<SkeletonList variant="block" height={56} />}>
        {(groups) => (
          <GenerationFields
            format={event.format}
            groups={groups}
            choices={choices}
            options={options}
            onChange={(changes) => setChoices({ ...choices, ...changes })}
          />
        )}
      </QueryState>
      <Text variant="caption" color="textSecondary" align="center">
        {t('groups.generate.note')}
      </Text>
    </BottomSheet>
  );
};

export default GenerateModal;
