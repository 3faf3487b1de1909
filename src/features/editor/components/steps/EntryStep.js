import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormChoice,
  FormNumberField,
  FormSwitch,
  ListGroup,
  SectionHeader,
} from '../../../../components';
import { FORMAT_ICONS } from '../../../events/formats';
import { isPlacingPrize } from '../../../events/labels';
import { EVENT_CONSTRAINTS, FIELD_RULES } from '../../fieldRules';
import ConditionFields from '../ConditionFields';
import MatchFields from '../MatchFields';
import TeamSizeField from '../TeamSizeField';
import TextListField from '../TextListField';

const EntryStep = ({ lockedFields }) => {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const [format, teamSize, maxParticipants] = useWatch({
    name: ['format', 'teamSize', 'maxParticipants'],
  });
  const isFormatLocked = lockedFields.includes('format');
  const formats = isFormatLocked ? [format] : Object.keys(FORMAT_ICONS);
  const teamCount = maxParticipants / teamSize;
  const hasWholeTeams = teamSize > 1 && teamCount > 0 && Number.isInteger(teamCount);

  const getRewardLabel = (index) =>
    isPlacingPrize(format, index)
      ? t('editor.fields.placingPrize', { placing: t(`events.placings.${index + 1}`) })
      : t('editor.fields.prize', { number: index + 1 });

  return (
    <>
      <FormChoice
        control={control}
        name="format"
        variant="cards"
        label={t('events.rules.format')}
        hint={isFormatLocked ? t('editor.fieldErrors.locked_by_matches') : undefined}
        disabled={isFormatLocked}
        options={formats.map((value) => ({
          value,
          icon: FORMAT_ICONS[value],
          label: t(`events.formats.${value}`),
          description: t(`events.formatHints.${value}`),
        }))}
      />
      <FormNumberField
        control={control}
        name="maxParticipants"
        rules={FIELD_RULES.maxParticipants}
        icon="account-multiple-outline"
        label={t('editor.fields.maxParticipants')}
        hint={
          hasWholeTeams
            ? t('editor.hints.teamCount', { count: teamCount, size: teamSize })
            : undefined
        }
      />
      <TeamSizeField isLocked={lockedFields.includes('teamSize')} />
      <ListGroup>
        <FormSwitch
          control={control}
          name="autoApprove"
          title={t('editor.fields.autoApprove')}
          subtitle={t('events.rules.autoApproval')}
        />
      </ListGroup>
      <SectionHeader title={t('events.rules.entry')} />
      <ConditionFields />
      {format !== 'meetup' && (
        <>
          <SectionHeader title={t('editor.sections.matches')} />
          <MatchFields isLocked={lockedFields.includes('bestOf')} />
        </>
      )}
      <SectionHeader title={t('events.detail.prizes')} />
      <TextListField
        name="rewards"
        constraint={EVENT_CONSTRAINTS.rewards}
        icon="trophy-outline"
        getLabel={getRewardLabel}
        addLabel={t('editor.addPrize')}
      />
    </>
  );
};

export default EntryStep;
