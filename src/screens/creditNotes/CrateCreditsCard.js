import { useTranslation } from 'react-i18next';
import { CrateAvatar } from '../../components/crates/CrateAvatar';
import { CrateCountSheet } from '../../components/crates/CrateCountSheet';
import { useFormField } from '../../components/forms/fields';
import { tryParse } from '../../components/forms/schemas';
import { openOverlay } from '../../components/overlays/overlayStore';
import { valueDraft } from './creditDraft';
import { CreditTargetCard, DraftCreditRow } from './CreditTargetCard';

/** One of the order's crate types, with the count that the draft returns. */
export function CrateCreditsCard({
  order,
  crateTypeId,
  crateTypeName,
  outstandingCount,
}) {
  const { t } = useTranslation();
  const { value: returnedCount = 0, setValue: setReturnedCount } = useFormField(
    `crateCounts.${crateTypeId}`,
  );
  const caption = t('creditNotes.outstandingCrates', {
    count: outstandingCount,
  });
  const calculateCents = count =>
    tryParse(() => valueDraft(order, { crateCounts: { [crateTypeId]: count } }))
      .value?.totalCents;

  async function editCount() {
    const count = await openOverlay(CrateCountSheet, {
      title: crateTypeName,
      caption,
      maxCount: outstandingCount,
      initialCount: returnedCount || outstandingCount,
      submitLabel: t('common.done'),
      calculateCents,
    });
    if (count !== undefined) {
      setReturnedCount(count);
    }
  }

  return (
    (outstandingCount > 0 || returnedCount > 0) && (
      <CreditTargetCard
        leading={<CrateAvatar />}
        title={crateTypeName}
        caption={caption}
        onPress={editCount}
      >
        {returnedCount > 0 && (
          <DraftCreditRow
            label={t('creditNotes.returnedCrates', { count: returnedCount })}
            cents={calculateCents(returnedCount)}
            onPress={editCount}
          />
        )}
      </CreditTargetCard>
    )
  );
}
