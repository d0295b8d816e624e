import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { useCapability } from '../../store/session';
import { formatAmount } from '../../utils/formatNumbers';
import { CheckRow } from './CheckRow';

/** The parts of a repayment besides its open items: prepayment used, prepayment made and waiver. */
export function RepaymentOptions({ draft, side, prepaymentCents }) {
  const { t } = useTranslation();
  const { plan, usesPrepayment, waiverCents, update } = draft;
  const canWaive = useCapability('manageRecords') && draft.canWaive;
  const canUsePrepayment =
    prepaymentCents > 0 && draft.fullCents + plan.prepaidCents > 0;
  return (
    (canUsePrepayment || canWaive || plan.excessCents > 0) && (
      <RowCard>
        {canUsePrepayment && (
          <CheckRow
            isChecked={usesPrepayment}
            title={t('repayments.usePrepayment')}
            caption={t('repayments.prepaidBalance', {
              amount: formatAmount(prepaymentCents),
            })}
            onPress={() => update({ usesPrepayment: !usesPrepayment })}
          >
            {usesPrepayment && <Amount cents={plan.prepaidCents} />}
          </CheckRow>
        )}
        {canWaive && (
          <CheckRow
            isChecked={waiverCents > 0}
            title={t('repayments.waive')}
            caption={t(`repayments.sides.${side}.waiveHint`)}
            onPress={() =>
              update({ waiverCents: waiverCents > 0 ? 0 : plan.remainingCents })
            }
          >
            <Amount cents={plan.remainingCents} />
          </CheckRow>
        )}
        {plan.excessCents > 0 && (
          <ListRow
            leading={<IconAvatar icon={PiggyBank} tone="info" />}
            title={t('repayments.prepayment')}
            caption={t('repayments.prepaymentHint')}
          >
            <Amount cents={plan.excessCents} color="info" />
          </ListRow>
        )}
      </RowCard>
    )
  );
}
