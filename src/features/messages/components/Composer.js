import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { createFieldRules } from '../../../api/formRules';
import { constraints } from '../../../api/generated/constraints';
import { Banner, IconButton, Row, TextField, useFontScale } from '../../../components';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import { sizes, useTheme } from '../../../theme';
import { createUuid } from '../../../utils/uuid';
import { getThreadTitle } from '../labels';
import { draftChanged, selectDraft } from '../outboxSlice';
import useSendMessage from '../useSendMessage';

const MIN_INPUT_HEIGHT = sizes.input - 2 * sizes.border;
const MAX_INPUT_HEIGHT = 120;
const BODY_RULES = createFieldRules(constraints.NewMessage.body);

/** The footer of a chat. Its text is kept per thread, across a restart too. */
const Composer = ({ thread }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const userId = useSelector(selectCurrentUserId);
  const draft = useSelector((state) => selectDraft(state, thread.id));
  const sendMessage = useSendMessage();
  const { lineHeight } = useTheme().typography.body;
  const emptyInputStyle = { height: MIN_INPUT_HEIGHT + lineHeight * (useFontScale() - 1) };
  const body = draft.trim();
  const validationResult = BODY_RULES.validate(draft);
  const error = validationResult === true ? undefined : validationResult;

  const setDraft = (text) => dispatch(draftChanged({ threadId: thread.id, text }));

  const handleSend = () => {
    sendMessage({
      idempotencyKey: createUuid(),
      threadId: thread.id,
      senderId: userId,
      body,
      sentAt: new Date().toISOString(),
    });
    setDraft('');
  };

  if (thread.isClosed) {
    return (
      <Banner
        tone="neutral"
        icon="lock-outline"
        message={t('messages.chat.closed', { name: getThreadTitle(thread, t) })}
      />
    );
  }
  return (
    <Row align="flex-end">
      <TextField
        multiline
        isLabelHidden
        label={t('messages.chat.inputLabel')}
        placeholder={t('messages.chat.placeholder')}
        value={draft}
        onChangeText={setDraft}
        error={error}
        style={styles.field}
        inputStyle={[styles.input, !draft && emptyInputStyle]}
      />
      <IconButton
        variant="primary"
        icon="send"
        label={t('messages.chat.send')}
        disabled={!body || Boolean(error)}
        onPress={handleSend}
        style={styles.send}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: MIN_INPUT_HEIGHT, maxHeight: MAX_INPUT_HEIGHT },
  send: { width: sizes.input, height: sizes.input },
});

export default Composer;
