import { useTranslation } from 'react-i18next';

import { Card, Fill, IconTile, Row, Stack, StatusBadge, Text } from '../../../components';
import { formatRelativeTime } from '../../../utils/dates';
import { getDisplayName } from '../../../utils/displayName';
import { joinDetails, joinLabelParts } from '../../../utils/text';
import { CATEGORY_ICONS, STATUS_TONES } from '../options';

/** `source` names where the report comes from: its reporter or its event. */
const ReportCard = ({ report, source, onPress }) => {
  const { t } = useTranslation();
  const { category, status, targetUser, text, imageUrls } = report;
  const title = t(`reports.categories.${category}`);
  const subject = targetUser
    ? t('reports.card.aboutUser', { name: getDisplayName(targetUser, t) })
    : t('reports.card.aboutEvent');
  const statusLabel = report.isForOperator
    ? t('reports.card.withOperator')
    : t(`reports.statuses.${status}`);

  return (
    <Card label={joinLabelParts([title, subject, statusLabel, source, text])} onPress={onPress}>
      <Stack>
        <Row gap="md" align="flex-start">
          <IconTile icon={CATEGORY_ICONS[category]} />
          <Fill>
            <Row justify="space-between" gap="xs" wrap>
              <Text variant="bodyStrong">{title}</Text>
              <StatusBadge label={statusLabel} tone={STATUS_TONES[status]} />
            </Row>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {subject}
            </Text>
          </Fill>
        </Row>
        <Text variant="bodySmall" numberOfLines={2}>
          {text}
        </Text>
        <Row>
          <Fill>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {joinDetails([source, formatRelativeTime(report.createdAt)])}
            </Text>
          </Fill>
          {imageUrls.length > 0 && (
            <StatusBadge icon="image-outline" label={String(imageUrls.length)} />
          )}
          {Boolean(report.organizerNote) && (
            <StatusBadge icon="note-text-outline" label={t('reports.card.note')} />
          )}
        </Row>
      </Stack>
    </Card>
  );
};

export default ReportCard;
