import { STAFF_PERMISSIONS } from '@dawnstall/domain/permissions';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  inviteMember,
  removeMember,
  updateMember,
  useMembersQuery,
} from '../../api/members';
import { TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/fields';
import { FormScreen } from '../../components/forms/FormLayouts';
import { RadioCardField } from '../../components/forms/RadioCardField';
import {
  createPhoneSchema,
  createTextSchema,
} from '../../components/forms/schemas';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { DetailRow } from '../../components/lists/ListRow';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatPhone } from '../../utils/formatNames';

const PERMISSION_AVATARS = {
  manager: { icon: BriefcaseBusiness, tone: 'info' },
  clerk: { icon: ReceiptText, tone: 'success' },
};

const ownerSchema = z.object({ name: createTextSchema({ emptyValue: null }) });
const staffSchema = ownerSchema.extend({
  permission: z.enum(STAFF_PERMISSIONS),
});
const invitationSchema = staffSchema.extend({ phone: createPhoneSchema() });

function formatNameOrPhone({ name, phone }) {
  return name ?? formatPhone(phone);
}

function MemberFields({ isOwner }) {
  const { t } = useTranslation();
  const options = STAFF_PERMISSIONS.map(value => ({
    value,
    label: t(`business.permissions.${value}`),
    caption: t(`staff.permissionHints.${value}`),
    avatar: PERMISSION_AVATARS[value],
  }));
  return (
    <>
      <TextField
        name="name"
        label={t('staff.name')}
        placeholder={t('common.optional')}
        hint={t('staff.nameHint')}
        autoCapitalize="words"
      />
      {!isOwner && (
        <RadioCardField
          name="permission"
          label={t('staff.permission')}
          options={options}
        />
      )}
    </>
  );
}

function InvitationForm({ onDone }) {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useForm({
    initialValues: { phone: '', name: '', permission: 'clerk' },
    schema: invitationSchema,
    async onSubmit(values) {
      await inviteMember({ id, ...values });
      showToast(t('staff.invited', { name: formatNameOrPhone(values) }));
      onDone();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('staff.invite')}
      submitLabel={t('staff.submitInvitation')}
    >
      <TextField
        name="phone"
        label={t('staff.phone')}
        placeholder={t('staff.phonePlaceholder')}
        hint={t('staff.phoneHint')}
        inputMode="tel"
        autoFocus
      />
      <MemberFields />
    </FormScreen>
  );
}

function MemberForm({ member, onDone }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const isOwner = member.permission === 'owner';
  const name = formatNameOrPhone(member);
  const removalKey = `staff.removal.${member.status}`;
  const form = useForm({
    initialValues: { name: member.name ?? '', permission: member.permission },
    schema: isOwner ? ownerSchema : staffSchema,
    async onSubmit(changes) {
      await updateMember(member.id, changes);
      showToast(
        t('common.savedRecord', {
          name: formatNameOrPhone({ ...member, ...changes }),
        }),
      );
      onDone();
    },
  });

  async function confirmAndRemove() {
    const isConfirmed = await confirmAction({
      title: t(`${removalKey}.title`, { name }),
      message: t(`${removalKey}.message`, { name }),
      confirmLabel: t(`${removalKey}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(member.id);
      showToast(t(`${removalKey}.done`, { name }));
      onDone();
    }
  }

  const removal = useAsyncAction(confirmAndRemove, { onError: showError });
  return (
    <FormScreen
      form={form}
      title={name}
      submitLabel={t('common.save')}
      isLeaving={removal.isRunning}
    >
      <Card>
        <DetailRow label={t('staff.phone')} value={formatPhone(member.phone)} />
        <DetailRow
          label={t(`staff.dates.${member.status}`)}
          value={formatInstant(
            member.joinedAt ?? member.createdAt,
            business,
            'date',
          )}
        />
      </Card>
      <MemberFields isOwner={isOwner} />
      {!isOwner && (
        <TextButton
          label={t(`${removalKey}.action`)}
          icon={UserMinus}
          color="error"
          isDisabled={removal.isRunning}
          onPress={removal.run}
        />
      )}
    </FormScreen>
  );
}

/** Edits the member that the `memberId` param names, or invites a new one. */
export function MemberFormScreen({ navigation, route }) {
  const members = useMembersQuery().data;
  // A removed member leaves the list before this screen has closed.
  const [member] = useState(() =>
    members?.find(({ id }) => id === route.params?.memberId),
  );
  return member ? (
    <MemberForm member={member} onDone={navigation.goBack} />
  ) : (
    <InvitationForm onDone={navigation.goBack} />
  );
}
