import { CHARGE_KINDS, FEE_KINDS } from '@dawnstall/domain/consignments';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createCharge } from '../../../api/consignments';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import {
  commonFieldsSchema,
  createCommonValues,
  EntryAmountField,
  EntryDetailFields,
  OverdraftWarning,
} from '../../../components/finance/entryForm';
import { useAccountChoices } from '../../../components/finance/useAccountChoices';
import { ChoiceField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormLayouts';
import { selectionSchema } from '../../../components/forms/schemas';
import { useForm, useRecordId } from '../../../components/forms/useForm';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/overlays/Toast';
import { useIsOnline } from '../../../store/connection';
import { removeLocalImages } from '../../../store/localImages';
import { useBusiness, useCapability } from '../../../store/session';
import { uploadImage } from '../../../sync/imageUploads';
import { useBackdating } from '../useBackdating';

const METHODS = ['cash', 'wechat', 'alipay', 'bank'];

function createTenderFields({ id, kind, defaultMethod }) {
  return defaultMethod
    ? { method: defaultMethod }
    : { method: METHODS.includes(kind) ? kind : 'other', accountId: id };
}

/** Records a fee or an advance. The params are `consignmentId` and `consignorName`. */
export function ChargeFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { consignmentId, consignorName } = route.params;
  const business = useBusiness();
  const isOnline = useIsOnline();
  const canAdvance = useCapability('manageRecords');
  const kinds = canAdvance ? CHARGE_KINDS : FEE_KINDS;
  const id = useRecordId();
  const { today, getOccurredAt } = useBackdating();
  const { options, findAccount, hasBalances } = useAccountChoices(METHODS);
  const form = useForm({
    initialValues: {
      ...createCommonValues({ date: today }),
      kind: 'freight',
      account: 'cash',
    },
    schema: commonFieldsSchema.extend({
      kind: z.enum(kinds),
      account: z.preprocess(findAccount, selectionSchema),
    }),
    onSubmit: saveCharge,
  });

  async function saveCharge({ account, images, date, ...fields }) {
    const imageIds = images.map(image => image.id);
    const uploads = await Promise.all(
      imageIds.map(imageId => uploadImage(imageId, business.id)),
    );
    await createCharge(consignmentId, {
      id,
      ...fields,
      ...createTenderFields(account),
      imageUrls: uploads.map(upload => upload.url),
      occurredAt: getOccurredAt(date),
    });
    showToast(
      t('common.savedRecord', {
        name: t(`consignments.chargeKinds.${fields.kind}`),
      }),
    );
    navigation.goBack();
    removeLocalImages(imageIds);
  }

  const accountWithBalance = hasBalances && findAccount(form.values.account);
  return (
    <FormScreen
      form={form}
      title={
        canAdvance
          ? t('consignments.charges.formTitle')
          : t('consignments.charges.add')
      }
      subheader={<CounterpartyBar name={consignorName} />}
      submitLabel={t('common.save')}
    >
      {!isOnline && (
        <Notice tone="warning" message={t('consignments.needsConnection')} />
      )}
      <ChoiceField
        name="kind"
        label={t('consignments.charges.kind')}
        options={kinds.map(value => ({
          value,
          label: t(`consignments.chargeKinds.${value}`),
        }))}
      />
      <EntryAmountField />
      <ChoiceField
        name="account"
        label={t('finance.accountRoles.expense')}
        options={options}
      />
      {accountWithBalance && !form.submission.isRunning && (
        <OverdraftWarning
          account={accountWithBalance}
          typedAmount={form.values.amountCents}
        />
      )}
      <EntryDetailFields />
      <Notice message={t('consignments.charges.hint')} />
    </FormScreen>
  );
}
