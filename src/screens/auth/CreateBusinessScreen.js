import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { createBusiness } from '../../api/businesses';
import { InvitationCards } from '../../components/businesses/InvitationCards';
import { OrphanedItemsNotice } from '../../components/businesses/OrphanedItemsNotice';
import { Button, TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import {
  BusinessFields,
  businessSchema,
} from '../../components/forms/BusinessFields';
import { FormScreen } from '../../components/forms/FormLayouts';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Notice } from '../../components/Notice';
import { confirmAction } from '../../components/overlays/Dialog';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSessionStore } from '../../store/session';
import { formatPhone } from '../../utils/formatNames';

function InvitationsStep({ onBack, onSkip }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('staff.join')} onBack={onBack} />
      <ScreenContent>
        <EmptyState
          illustration="people"
          title={t('staff.invitedTitle')}
          message={t('staff.invitedMessage')}
          isCompact
        />
        <InvitationCards />
        <OrphanedItemsNotice />
      </ScreenContent>
      <Footer>
        <Button
          label={t('business.createOwn')}
          variant="secondary"
          onPress={onSkip}
        />
      </Footer>
    </Screen>
  );
}

/** A user without a business sees their invitations first. A member opens it from the switcher. */
export function CreateBusinessScreen({ navigation }) {
  const { t } = useTranslation();
  const id = useRecordId();
  const { user, businessId, invitations } = useSessionStore();
  const [hasSkippedInvitations, setHasSkippedInvitations] = useState(false);
  const form = useForm({
    initialValues: { name: '', role: 'distributor', market: '' },
    schema: businessSchema,
    onSubmit: values => createBusiness({ id, ...values }),
  });
  const formProps = {
    form,
    title: t('business.create'),
    submitLabel: t('business.create'),
  };
  const isInvited = invitations.length > 0;

  async function confirmAndSignOut() {
    if (
      await confirmAction({
        title: t('auth.changePhoneTitle'),
        message: t('auth.changePhoneMessage'),
        confirmLabel: t('auth.signOut'),
      })
    ) {
      await signOut();
    }
  }

  if (businessId) {
    return (
      <FormScreen {...formProps}>
        <BusinessFields />
      </FormScreen>
    );
  }
  if (isInvited && !hasSkippedInvitations) {
    return (
      <InvitationsStep
        onBack={confirmAndSignOut}
        onSkip={() => setHasSkippedInvitations(true)}
      />
    );
  }
  return (
    <FormScreen
      {...formProps}
      onBack={
        isInvited ? () => setHasSkippedInvitations(false) : confirmAndSignOut
      }
    >
      <Column gap="xs">
        <Text variant="heading" color="primary">
          {t('business.welcomeTitle')}
        </Text>
        <Text color="textSecondary">{t('business.welcomeMessage')}</Text>
      </Column>
      <OrphanedItemsNotice />
      <BusinessFields />
      {!isInvited && (
        <Notice
          message={t('staff.joinHint', { phone: formatPhone(user.phone) })}
        />
      )}
      <TextButton
        label={t('profile.deletion.title')}
        color="textSecondary"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </FormScreen>
  );
}
