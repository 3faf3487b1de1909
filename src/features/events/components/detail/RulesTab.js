import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader, Stack, Text } from '../../../../components';
import { FORMAT_ICONS } from '../../formats';
import { formatPlatform, formatRegion } from '../../labels';

const listFormatRows = (event, t) => [
  {
    icon: FORMAT_ICONS[event.format],
    title: t(`events.formats.${event.format}`),
    subtitle: t(`events.formatHints.${event.format}`),
  },
  event.bestOf && {
    icon: 'scoreboard-outline',
    title: t('events.bestOf', { games: event.bestOf }),
  },
  event.finalBestOf && {
    icon: 'trophy-outline',
    title: t('events.rules.finalBestOf', { games: event.finalBestOf }),
  },
  event.allowsPlayerReports && {
    icon: 'account-edit-outline',
    title: t('events.rules.playerReports'),
    subtitle: t('events.rules.playerReportsHint'),
  },
];

const listEntryRows = ({ teamSize, autoApprove, conditions }, t) => [
  teamSize > 1
    ? { icon: 'account-group-outline', title: t('events.rules.teams', { size: teamSize }) }
    : { icon: 'account-outline', title: t('events.solo') },
  conditions.minRank && {
    icon: 'medal-outline',
    title: t('events.rules.minRank', { rank: conditions.minRank }),
  },
  conditions.region && { icon: 'earth', title: formatRegion(conditions.region) },
  conditions.platform && { icon: 'controller', title: formatPlatform(conditions.platform) },
  {
    icon: 'check-decagram-outline',
    title: autoApprove ? t('events.rules.autoApproval') : t('events.rules.manualApproval'),
  },
];

const RowSection = ({ title, rows }) => (
  <Stack gap="sm">
    <SectionHeader title={title} />
    <ListGroup>
      {rows.filter(Boolean).map((row) => (
        <ListRow key={row.icon} {...row} />
      ))}
    </ListGroup>
  </Stack>
);

const RulesTab = ({ event }) => {
  const { t } = useTranslation();

  return (
    <>
      <RowSection title={t('events.rules.format')} rows={listFormatRows(event, t)} />
      <RowSection title={t('events.rules.entry')} rows={listEntryRows(event, t)} />
      <Stack gap="sm">
        <SectionHeader title={t('events.rules.organizerRules')} />
        <Text selectable color={event.rules ? 'text' : 'textSecondary'}>
          {event.rules || t('events.rules.none')}
        </Text>
      </Stack>
    </>
  );
};

export default RulesTab;
