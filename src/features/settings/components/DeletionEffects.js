import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';

const EVENT_LIST_ICONS = {
  cancelledEvents: 'calendar-remove',
  transferredEvents: 'account-arrow-right-outline',
  withdrawnEvents: 'exit-run',
};

const DeletionEffects = ({ preview }) => {
  const { t } = useTranslation();
  const eventLists = Object.entries(EVENT_LIST_ICONS).filter(([name]) => preview[name].length > 0);

  return (
    <ListGroup>
      <ListRow
        icon="account-remove-outline"
        tone="error"
        title={t('settings.deletion.erased')}
        subtitle={t('settings.deletion.erasedDetails', preview)}
      />
      {eventLists.map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          tone="warning"
          title={t(`settings.deletion.eventLists.${name}`, { count: preview[name].length })}
          subtitle={preview[name].map((event) => event.title).join('\n')}
        />
      ))}
      <ListRow
        icon="tournament"
        tone="neutral"
        title={t('settings.deletion.kept')}
        subtitle={t('settings.deletion.keptDetails')}
      />
    </ListGroup>
  );
};

export default DeletionEffects;
