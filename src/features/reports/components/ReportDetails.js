import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, FieldFrame, Fill, Row, Text, useIsLargeText } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';
import EvidenceImage from './EvidenceImage';
import ImageRow from './ImageRow';
import MessageQuote from './MessageQuote';

const Person = ({ caption, user }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = getDisplayName(user, t);

  return (
    <Row align="flex-start" style={isLargeText ? styles.fullWidth : styles.sharedWidth}>
      <Avatar name={name} avatarUrl={user.avatarUrl} size={36} />
      <Fill>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
      </Fill>
    </Row>
  );
};

/** What was submitted. `report.reporter` is present only for a reviewer. */
const ReportDetails = ({ report: { reporter, targetUser, text, messageBody, imageUrls } }) => {
  const { t } = useTranslation();

  return (
    <>
      {Boolean(targetUser ?? reporter) && (
        <Row align="flex-start" wrap>
          {targetUser && <Person caption={t('reports.details.target')} user={targetUser} />}
          {reporter && <Person caption={t('reports.details.reporter')} user={reporter} />}
        </Row>
      )}
      <Text selectable>{text}</Text>
      {Boolean(messageBody) && <MessageQuote sender={targetUser} body={messageBody} />}
      {imageUrls.length > 0 && (
        <FieldFrame label={t('reports.evidence.title')}>
          <ImageRow>
            {imageUrls.map((path, index) => (
              <EvidenceImage
                key={path}
                path={path}
                label={t('reports.evidence.image', { number: index + 1, total: imageUrls.length })}
              />
            ))}
          </ImageRow>
        </FieldFrame>
      )}
    </>
  );
};

const styles = StyleSheet.create({ fullWidth: { width: '100%' }, sharedWidth: { flex: 1 } });

export default ReportDetails;
