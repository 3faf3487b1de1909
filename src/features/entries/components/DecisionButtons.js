import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row } from '../../../components';

/** `onDecide(status)` returns a promise, and the buttons are disabled until it settles. */
const DecisionButtons = ({ name, onDecide }) => {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);

  const sendDecision = async (status) => {
    setIsSending(true);
    await onDecide(status);
    setIsSending(false);
  };

  return (
    <Row>
      <IconButton
        icon="close"
        label={t('entries.actions.rejectName', { name })}
        disabled={isSending}
        onPress={() => sendDecision('rejected')}
      />
      <IconButton
        icon="check"
        variant="primary"
        label={t('entries.actions.approveName', { name })}
        disabled={isSending}
        onPress={() => sendDecision('approved')}
      />
    </Row>
  );
};

export default DecisionButtons;
