import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FormChoice,
  FormSwitch,
  FormTextField,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../../components';
import SaveTemplateModal from '../../../events/components/SaveTemplateModal';
import { EVENT_CONSTRAINTS, FIELD_RULES } from '../../fieldRules';
import { buildEventBody } from '../../formValues';
import SummaryCard from '../SummaryCard';
import TextListField from '../TextListField';

const VISIBILITY_ICONS = { public: 'earth', private: 'link-variant', invite: 'lock-outline' };
const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false };
const URL_INPUT_PROPS = { ...LITERAL_INPUT_PROPS, inputMode: 'url', placeholder: 'https://' };

const VisibilityStep = ({ lockedFields, hasPassword, onOpenStep }) => {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext();
  const [visibility, format] = useWatch({ name: ['visibility', 'format'] });
  const [isSavingTemplate, setIsSavingTemplate] = useState(false);
  const areResultsLocked = lockedFields.includes('hasPublicResults');

  return (
    <>
      <SummaryCard onOpenStep={onOpenStep} />
      <FormChoice
        control={control}
        name="visibility"
        variant="cards"
        label={t('editor.fields.visibility')}
        options={Object.entries(VISIBILITY_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`events.visibilities.${value}`),
          description: t(`editor.visibilityHints.${value}`),
        }))}
      />
      {visibility === 'invite' && (
        <FormTextField
          control={control}
          name="password"
          rules={FIELD_RULES.password}
          icon="key-outline"
          label={t('editor.fields.password')}
          hint={hasPassword ? t('editor.hints.keptPassword') : t('editor.hints.password')}
          {...LITERAL_INPUT_PROPS}
        />
      )}
      {visibility === 'public' && format !== 'meetup' && (
        <ListGroup>
          <FormSwitch
            control={control}
            name="hasPublicResults"
            title={t('editor.fields.hasPublicResults')}
            subtitle={
              areResultsLocked
                ? t('editor.hints.resultsLocked')
                : t('editor.hints.hasPublicResults')
            }
            disabled={areResultsLocked}
          />
        </ListGroup>
      )}
      <SectionHeader title={t('editor.sections.links')} />
      <FormTextField
        control={control}
        name="chatServerUrl"
        rules={FIELD_RULES.chatServerUrl}
        icon="forum-outline"
        label={t('events.detail.chatServer')}
        {...URL_INPUT_PROPS}
      />
      <TextListField
        name="streamUrls"
        constraint={EVENT_CONSTRAINTS.streamUrls}
        icon="play-circle-outline"
        getLabel={(index) => t('editor.fields.streamUrl', { number: index + 1 })}
        addLabel={t('editor.addStream')}
        {...URL_INPUT_PROPS}
      />
      <ListGroup>
        <ListRow
          icon="content-copy"
          title={t('events.actions.saveTemplate')}
          onPress={() => setIsSavingTemplate(true)}
        />
      </ListGroup>
      <SaveTemplateModal
        eventFields={buildEventBody(getValues())}
        isVisible={isSavingTemplate}
        onClose={() => setIsSavingTemplate(false)}
      />
    </>
  );
};

export default VisibilityStep;
