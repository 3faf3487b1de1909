import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAction from '../../../api/useAction';
import { Button, IconTile, Screen, Stack, Text, useToast } from '../../../components';
import { useRuntime } from '../../../store/RuntimeContext';
import { useSignInWithEmailMutation } from '../api';
import CodeField, { CODE_LENGTH } from '../components/CodeField';
import useCountdown from '../useCountdown';

const RESEND_DELAY_SECONDS = 30;

const SignInCodeScreen = ({ route }) => {
  const { email } = route.params;
  const { t, i18n } = useTranslation();
  const { session } = useRuntime();
  const { showError } = useToast();
  const form = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [signIn, signInState] = useAction(useSignInWithEmailMutation, { form });
  const [requestCode, resendState] = useAction(useSignInWithEmailMutation, {
    successMessage: t('auth.code.resent'),
  });

  const submitCode = async (code) => {
    const { data: tokens } = await signIn({ body: { email, code, language: i18n.language } });
    if (tokens) {
      await session.start(tokens).catch(showError);
    }
  };

  const handleChange = (code) => {
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value && !signInState.isLoading) {
      submitCode(code);
    }
  };

  const handleResend = async () => {
    const { error } = await requestCode({ body: { email, language: i18n.language } });
    if (!error) {
      form.reset();
      restartCountdown();
    }
  };

  return (
    <Screen
      isScrollable
      footer={
        <Button
          label={t('auth.signIn.title')}
          disabled={field.value.length < CODE_LENGTH}
          isLoading={signInState.isLoading}
          onPress={() => submitCode(field.value)}
        />
      }
    >
      <Stack gap="lg" align="center">
        <IconTile icon="email-fast-outline" size={64} />
        <Stack gap="xs">
          <Text role="heading" variant="display" align="center">
            {t('auth.code.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('auth.code.message')}
          </Text>
          <Text variant="bodyStrong" align="center">
            {email}
          </Text>
        </Stack>
      </Stack>
      <CodeField value={field.value} error={fieldState.error?.message} onChange={handleChange} />
      {remainingSeconds > 0 ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('auth.code.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('auth.code.resend')}
          isLoading={resendState.isLoading}
          onPress={handleResend}
        />
      )}
    </Screen>
  );
};

export default SignInCodeScreen;
