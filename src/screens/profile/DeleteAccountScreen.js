import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { deleteAccount } from '../../api/auth';
import { Button } from '../../components/Button';
import { Card, CardBody } from '../../components/Card';
import { TextField } from '../../components/forms/fields';
import { FormSheet } from '../../components/forms/FormLayouts';
import { createPhoneSchema } from '../../components/forms/schemas';
import { useForm } from '../../components/forms/useForm';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ErrorNotice, Notice } from '../../components/Notice';
import { openOverlay } from '../../components/overlays/overlayStore';
import { showToast } from '../../components/overlays/Toast';
import { Column, Row } from '../../components/Stack';
import { CardHeading } from '../../components/Tabs';
import { Caption, Text } from '../../components/Text';
import { isUnsynced, useOfflineQueueStore } from '../../store/offlineQueue';
import { selectOwnedBusiness, useSessionStore } from '../../store/session';
import { colors, sizes } from '../../theme';

function ConsequenceCard({ title, icon: Icon, color, messages }) {
  return (
    <Card isPadded={false}>
      <CardHeading title={title} />
      <CardBody>
        {messages.filter(Boolean).map(message => (
          <Row key={message} style={styles.consequence}>
            <Icon size={sizes.icon} color={colors[color]} />
            <Column isFlexible>
              <Text>{message}</Text>
            </Column>
          </Row>
        ))}
      </CardBody>
    </Card>
  );
}

function ConfirmationSheet({ userPhone, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { phone: '' },
    schema: z.object({
      phone: createPhoneSchema().refine(
        phone => phone === userPhone,
        t('profile.deletion.phoneMismatch'),
      ),
    }),
    async onSubmit() {
      await deleteAccount();
      onClose();
      showToast(t('profile.deletion.done'));
    },
  });
  const { error, isRunning, run } = form.submission;
  return (
    <FormSheet
      form={form}
      title={t('profile.deletion.confirmTitle')}
      caption={t('profile.deletion.confirmMessage')}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('profile.deletion.confirm')}
            variant="destructive"
            isBusy={isRunning}
            onPress={run}
          />
        </>
      }
      onClose={onClose}
    >
      <TextField
        name="phone"
        label={t('profile.deletion.phone')}
        inputMode="tel"
        autoFocus
      />
    </FormSheet>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('translation', {
    keyPrefix: 'profile.deletion',
  });
  const user = useSessionStore(state => state.user);
  const { name, planTier } = useSessionStore(selectOwnedBusiness) ?? {};
  const count = useOfflineQueueStore(
    state => state.items.filter(isUnsynced).length,
  );
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenContent>
        <Notice
          tone="error"
          message={name ? t('ownerWarning', { name }) : t('warning')}
        />
        {planTier === 'pro' && (
          <Notice tone="warning" message={t('subscription')} />
        )}
        {count > 0 && (
          <Notice tone="warning" message={t('unsynced', { count })} />
        )}
        <ConsequenceCard
          title={t('erasedTitle')}
          icon={X}
          color="error"
          messages={[
            t('erasedIdentity'),
            name && t('erasedContacts', { name }),
            name && t('erasedPaymentDetails'),
            t('erasedDevice'),
          ]}
        />
        <ConsequenceCard
          title={t('keptTitle')}
          icon={Archive}
          color="neutral"
          messages={[t('keptRecords'), name && t('keptReceipts')]}
        />
        <Caption>{t('signUpAgain')}</Caption>
      </ScreenContent>
      <Footer>
        <Button
          label={t('start')}
          variant="destructive"
          onPress={() =>
            openOverlay(ConfirmationSheet, { userPhone: user.phone })
          }
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequence: { alignItems: 'flex-start' },
});
