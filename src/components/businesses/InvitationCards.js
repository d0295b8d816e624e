import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { acceptInvitation, declineInvitation } from '../../api/members';
import { refreshProfile } from '../../api/profile';
import { useSessionStore } from '../../store/session';
import { formatPhone, joinCaption } from '../../utils/formatNames';
import { IconAvatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { ButtonRow } from '../layout/Screen';
import { confirmAction, showError } from '../overlays/Dialog';
import { showToast } from '../overlays/Toast';
import { Column, Row } from '../Stack';
import { Caption, Text } from '../Text';
import { useAsyncAction } from '../useAsyncAction';

// The refetch removes the card of a withdrawn invitation.
function showAnswerError(error) {
  refreshProfile();
  showError(error);
}

function InvitationCard({ invitation }) {
  const { t } = useTranslation();
  const { businessName: name, market, ownerPhone, permission } = invitation;

  async function joinBusiness() {
    await acceptInvitation(invitation);
    showToast(t('staff.joined', { name }));
  }

  async function confirmAndDecline() {
    const isConfirmed = await confirmAction({
      title: t('staff.declineTitle'),
      message: t('staff.declineMessage', { name }),
      confirmLabel: t('staff.decline'),
    });
    if (isConfirmed) {
      await declineInvitation(invitation);
    }
  }

  const acceptance = useAsyncAction(joinBusiness, { onError: showAnswerError });
  const refusal = useAsyncAction(confirmAndDecline, {
    onError: showAnswerError,
  });
  return (
    <Card>
      <Row gap="md">
        <IconAvatar icon={MailOpen} tone="warning" />
        <Column gap="xxs" isFlexible>
          <Text variant="name">{name}</Text>
          <Caption>{joinCaption(market, formatPhone(ownerPhone))}</Caption>
        </Column>
      </Row>
      <Column gap="xxs">
        <Text>{t(`staff.invitedAs.${permission}`)}</Text>
        <Caption>{t(`staff.permissionHints.${permission}`)}</Caption>
      </Column>
      <ButtonRow>
        <Button
          label={t('staff.decline')}
          variant="secondary"
          isBusy={refusal.isRunning}
          isDisabled={acceptance.isRunning}
          onPress={refusal.run}
        />
        <Button
          label={t('staff.accept')}
          isBusy={acceptance.isRunning}
          isDisabled={refusal.isRunning}
          onPress={acceptance.run}
        />
      </ButtonRow>
    </Card>
  );
}

/** One card for each open invitation to the user's phone. */
export function InvitationCards() {
  return useSessionStore(state => state.invitations).map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
