import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, OptionSheet } from '../../../components';
import { sizes } from '../../../theme';
import { useListTemplatesQuery } from '../../events/api';
import EventCover from '../../events/components/EventCover';

const TemplatePicker = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const templates = useListTemplatesQuery().data?.items ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [templateId, setTemplateId] = useState(null);

  return (
    templates.length > 0 && (
      <>
        <ListGroup>
          <ListRow
            icon="content-copy"
            title={t('editor.useTemplate')}
            onPress={() => setIsOpen(true)}
          />
        </ListGroup>
        <OptionSheet
          isVisible={isOpen}
          onClose={() => setIsOpen(false)}
          onHidden={() => templateId && navigation.setParams({ templateId })}
          title={t('events.templates.title')}
          options={templates.map((template) => ({
            value: template.id,
            label: template.name,
            description: template.snapshot.gameTitle,
            leading: <EventCover event={template} size={sizes.iconTile} />,
          }))}
          value={templateId}
          onChange={setTemplateId}
        />
      </>
    )
  );
};

export default TemplatePicker;
