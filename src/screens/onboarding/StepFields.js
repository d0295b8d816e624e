import {
  getAccountHolderName,
  SETTLEMENT_ACCOUNT_TYPES,
} from '@dawnstall/domain/onboarding';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '../../components/forms/fields';
import { groupDigits } from './applicationValues';
import { DocumentFields } from './DocumentFields';

/** Keeps a number out of autofill and the keyboard's dictionary. */
const SENSITIVE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  maxLength: 40,
};

function LicenseFields() {
  const { t } = useTranslation();
  return (
    <>
      <DocumentFields step="license" />
      <TextField
        name="license.name"
        label={t('onboarding.fields.licenseName')}
        placeholder={t('onboarding.placeholders.licenseName')}
      />
      <TextField
        name="license.creditCode"
        label={t('onboarding.fields.creditCode')}
        placeholder={t('onboarding.placeholders.creditCode')}
        {...SENSITIVE_INPUT_PROPS}
      />
      <TextField
        name="license.address"
        label={t('onboarding.fields.address')}
        placeholder={t('onboarding.placeholders.address')}
      />
    </>
  );
}

function RepresentativeFields() {
  const { t } = useTranslation();
  return (
    <>
      <DocumentFields step="representative" />
      <TextField
        name="representative.name"
        label={t('onboarding.fields.representativeName')}
        placeholder={t('onboarding.placeholders.representativeName')}
        autoCapitalize="words"
      />
      <TextField
        name="representative.residentId"
        label={t('onboarding.fields.residentId')}
        placeholder={t('onboarding.placeholders.residentId')}
        {...SENSITIVE_INPUT_PROPS}
      />
      <TextField
        name="representative.phone"
        label={t('onboarding.fields.phone')}
        hint={t('onboarding.phoneHint')}
        inputMode="tel"
      />
    </>
  );
}

function SettlementFields() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  return (
    <>
      <ChoiceField
        name="settlement.accountType"
        label={t('onboarding.fields.accountType')}
        hint={t('onboarding.holderHint', {
          name: getAccountHolderName(values),
        })}
        options={SETTLEMENT_ACCOUNT_TYPES.map(value => ({
          value,
          label: t(`onboarding.accountTypes.${value}`),
        }))}
      />
      <TextField
        name="settlement.accountNumber"
        label={t(`onboarding.fields.${values.settlement.accountType}Number`)}
        inputMode="numeric"
        onChangeText={text =>
          setFieldValue('settlement.accountNumber', groupDigits(text))
        }
        {...SENSITIVE_INPUT_PROPS}
      />
      <TextField
        name="settlement.bankName"
        label={t('onboarding.fields.bankName')}
        placeholder={t('onboarding.placeholders.bankName')}
      />
      <TextField
        name="settlement.branchName"
        label={t('onboarding.fields.branchName')}
        placeholder={t('onboarding.placeholders.branchName')}
      />
      <DocumentFields step="settlement" />
    </>
  );
}

function StoreFields() {
  return <DocumentFields step="store" isStacked />;
}

export const FIELDS_BY_STEP = {
  license: LicenseFields,
  representative: RepresentativeFields,
  settlement: SettlementFields,
  store: StoreFields,
};
