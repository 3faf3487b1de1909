import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useAction from '../../../api/useAction';
import {
  Button,
  Card,
  Divider,
  FormTextField,
  Logo,
  Row,
  Screen,
  Stack,
  Text,
  useIsNarrowScreen,
  Wordmark,
} from '../../../components';
import { spacing } from '../../../theme';
import { useGetSignInOptionsQuery, useSignInWithEmailMutation } from '../api';
import useProviderSignIn from '../useProviderSignIn';

const EMAIL_PATTERN = /^\S+@\S+\.\S+$/;

const normalizeEmail = (text) => text.normalize('NFKC').trim();

const SignInScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const form = useForm({ defaultValues: { email: '' } });
  const providerName = useGetSignInOptionsQuery().data?.providerName;
  const provider = useProviderSignIn();
  const [requestCode, { isLoading }] = useAction(useSignInWithEmailMutation, { form });

  const handleSubmit = form.handleSubmit(async (values) => {
    const email = normalizeEmail(values.email);
    const { error } = await requestCode({ body: { email, language: i18n.language } });
    if (!error) {
      navigation.navigate('SignInCode', { email });
    }
  });

  const validateEmail = (text) =>
    EMAIL_PATTERN.test(normalizeEmail(text)) || t('auth.signIn.invalidEmail');

  return (
    <Screen header={null} isScrollable contentStyle={styles.content}>
      <Stack align="center">
        <Logo size={isNarrow ? 56 : 80} />
        <Stack gap="xs" align="center">
          <Wordmark />
          <Text color="textSecondary" align="center">
            {t('auth.signIn.tagline')}
          </Text>
        </Stack>
      </Stack>
      <Card>
        <Stack gap="lg">
          <Stack gap="xxs">
            <Text role="heading" variant="heading">
              {t('auth.signIn.title')}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('auth.signIn.subtitle')}
            </Text>
          </Stack>
          <FormTextField
            control={form.control}
            name="email"
            rules={{ validate: validateEmail }}
            label={t('auth.signIn.email')}
            placeholder={t('auth.signIn.emailPlaceholder')}
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={handleSubmit}
          />
          <Button label={t('auth.signIn.sendCode')} isLoading={isLoading} onPress={handleSubmit} />
          {Boolean(providerName) && (
            <>
              <Row gap="md">
                <Divider style={styles.divider} />
                <Text variant="caption" color="textSecondary">
                  {t('auth.signIn.or')}
                </Text>
                <Divider style={styles.divider} />
              </Row>
              <Button
                variant="secondary"
                icon="shield-account-outline"
                label={t('auth.signIn.continueWith', { providerName })}
                isLoading={provider.isLoading}
                onPress={provider.startProviderSignIn}
              />
            </>
          )}
        </Stack>
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('auth.signIn.privacy')}
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl, paddingTop: spacing.xxl },
  divider: { flex: 1 },
});

export default SignInScreen;
