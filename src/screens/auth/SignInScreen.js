import { RuleError } from '@dawnstall/domain/errors';
import {
  AUTH_CODE_LENGTH,
  AUTH_CODE_RESEND_SECONDS,
} from '@dawnstall/domain/limits';
import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { sendAuthCode, signIn } from '../../api/auth';
import { Button, TextButton } from '../../components/Button';
import { BarFontScale } from '../../components/fontScale';
import { TextField } from '../../components/forms/fields';
import {
  createFieldSchema,
  createPhoneSchema,
} from '../../components/forms/schemas';
import { useForm } from '../../components/forms/useForm';
import { KeyboardAwareScrollView } from '../../components/layout/KeyboardAwareView';
import { Screen } from '../../components/layout/Screen';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useRemainingSeconds } from '../../components/useRemainingSeconds';
import { useSessionStore } from '../../store/session';
import { colors, spacing } from '../../theme';
import { formatPhone, formatPhoneInput } from '../../utils/formatNames';
import { LegalNotice } from './LegalNotice';
import { SignInBanner } from './SignInBanner';

function parseAuthCode(text) {
  const code = text.normalize('NFKC').replace(/\D/g, '');
  if (code.length !== AUTH_CODE_LENGTH) {
    throw new RuleError('code_incomplete', `code has ${code.length} digits`);
  }
  return code;
}

const signInSchema = z.object({
  phone: createPhoneSchema(),
  code: createFieldSchema(parseAuthCode),
});

/** Offers a retry when the request, rather than its content, failed. */
function RequestError({ request: { error, run } }) {
  const { t } = useTranslation();
  const canRetry = error?.status === 0 || error?.status >= 500;
  return (
    <ErrorNotice
      error={error}
      action={canRetry ? { label: t('common.retry'), onPress: run } : null}
    />
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const isExpired = useSessionStore(state => state.isExpired);
  const paddingBottom = useBottomInset() + spacing.lg;
  const codeInputRef = useRef(null);
  const [recipientPhone, setRecipientPhone] = useState(null);
  const [resendTimeMs, setResendTimeMs] = useState(0);
  const remainingSeconds = useRemainingSeconds(resendTimeMs);
  const form = useForm({
    initialValues: { phone: '', code: '' },
    schema: signInSchema,
    onSubmit: signIn,
  });
  const phone = signInSchema.shape.phone.safeParse(form.values.phone).data;
  const isCodeSent = phone === recipientPhone;
  const isResendBlocked = isCodeSent && remainingSeconds > 0;

  const codeRequest = useAsyncAction(async () => {
    await form.setFieldTouched('phone');
    if (phone) {
      await sendAuthCode(phone);
      setRecipientPhone(phone);
      setResendTimeMs(Date.now() + AUTH_CODE_RESEND_SECONDS * 1000);
      codeInputRef.current?.focus();
    }
  });

  return (
    <FormikProvider value={form}>
      <Screen style={styles.screen}>
        <SignInBanner />
        <KeyboardAwareScrollView>
          <Column gap="md" style={[styles.form, { paddingBottom }]}>
            <Text role="heading" variant="heading" color="primary">
              {t('auth.signIn')}
            </Text>
            {isExpired && (
              <Notice tone="warning" message={t('errors.unauthenticated')} />
            )}
            <TextField
              name="phone"
              label={t('auth.phone')}
              placeholder={t('auth.phonePlaceholder')}
              inputMode="tel"
              autoComplete="tel"
              onChangeText={text =>
                form.setFieldValue('phone', formatPhoneInput(text))
              }
              onSubmitEditing={() => codeRequest.run()}
              leading={
                !form.values.phone.startsWith('+') && (
                  <View style={styles.countryCode}>
                    <Text variant="name">+86</Text>
                  </View>
                )
              }
            />
            <TextField
              ref={codeInputRef}
              name="code"
              label={t('auth.code')}
              placeholder={t('auth.codePlaceholder')}
              hint={
                isCodeSent && t('auth.codeSent', { phone: formatPhone(phone) })
              }
              inputMode="numeric"
              autoComplete="one-time-code"
              maxLength={AUTH_CODE_LENGTH}
              onSubmitEditing={() => form.submission.run()}
              trailing={
                <BarFontScale>
                  <TextButton
                    label={
                      isResendBlocked
                        ? t('auth.resendIn', { seconds: remainingSeconds })
                        : t('auth.sendCode')
                    }
                    isDisabled={isResendBlocked || codeRequest.isRunning}
                    onPress={codeRequest.run}
                  />
                </BarFontScale>
              }
            />
            <RequestError request={codeRequest} />
            <RequestError request={form.submission} />
            <Button
              label={t('common.continue')}
              isBusy={form.submission.isRunning}
              onPress={form.submission.run}
              style={styles.submit}
            />
            <LegalNotice />
          </Column>
        </KeyboardAwareScrollView>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  form: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  countryCode: {
    paddingRight: spacing.md,
    marginRight: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.controlBorder,
  },
  submit: { marginTop: spacing.md },
});
