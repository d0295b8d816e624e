import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { ShortHash } from '../../components/receipts/ShortHash';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';

const ACTION_AVATARS = {
  issue: { icon: ReceiptText, tone: 'info' },
  confirm: { icon: CircleCheck, tone: 'info' },
  pay: { icon: Banknote, tone: 'success' },
  release_payment: { icon: Undo2, tone: 'neutral' },
  reverse_payment: { icon: Undo2, tone: 'warning' },
  credit: { icon: Undo2, tone: 'warning' },
  replace: { icon: FilePen, tone: 'warning' },
  cancel: { icon: Ban, tone: 'neutral' },
};

function AmountLine({ label, cents }) {
  return (
    <Caption
      color="text"
      weight="medium"
    >{`${label} ${formatAmount(cents)}`}</Caption>
  );
}

/** One revision of an order. A user who is no member acted for `counterpartyName`. */
export function RevisionRow({
  revision: { change, hash },
  direction,
  counterpartyName,
}) {
  const { t } = useTranslation();
  const business = useBusiness();
  if (!change) {
    return (
      <ListRow
        leading={<IconAvatar icon={ShieldAlert} tone="error" />}
        title={t('verification.altered')}
        caption={t('verification.findings.signature_invalid')}
      />
    );
  }
  const { action, member, payments, credits } = change;
  const nonMemberName = change.userId
    ? counterpartyName
    : t('verification.history.automatic');
  const actorName = member
    ? joinCaption(member.name, t(`business.permissions.${member.permission}`))
    : nonMemberName;
  return (
    <ListRow
      leading={<IconAvatar icon={FilePen} {...ACTION_AVATARS[action]} />}
      title={t(
        [
          `verification.history.actions.${action}`,
          'verification.history.actions.other',
        ],
        { context: direction },
      )}
      caption={joinCaption(
        formatInstant(change.recordedAt, business, 'time'),
        actorName,
      )}
      badge={
        <Column gap="xxs" isFlexible>
          {action === 'issue' && (
            <AmountLine
              label={t('verification.fields.totalCents')}
              cents={change.totalCents}
            />
          )}
          {credits.map(({ kind, amountCents }, index) => (
            <AmountLine
              key={index}
              label={t(`creditNotes.kinds.${kind}`, { context: direction })}
              cents={amountCents}
            />
          ))}
          {payments.map(({ id, method, amountCents }) => (
            <AmountLine
              key={id}
              label={t(`payments.methods.${method}`)}
              cents={amountCents}
            />
          ))}
          <ShortHash hash={hash} />
        </Column>
      }
    />
  );
}
