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

/** `textKey` names both the label and the placeholder in the translations. */
function AnswerField({ textKey, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t(`onboarding.fields.${textKey}`)}
      placeholder={t(`onboarding.placeholders.${textKey}`)}
      {...props}
    />
  );
}

function LicenseFields() {
  return (
    <>
      <DocumentFields step="license" />
      <AnswerField name="license.name" textKey="licenseName" />
      <AnswerField
        name="license.creditCode"
        textKey="creditCode"
        {...SENSITIVE_INPUT_PROPS}
      />
      <AnswerField name="license.address" textKey="address" />
    </>
  );
}

function RepresentativeFields() {
  const { t } = useTranslation();
  return (
    <>
      <DocumentFields step="representative" />
      <AnswerField
        name="representative.name"
        textKey="representativeName"
        autoCapitalize="words"
      />
      <AnswerField
        name="representative.residentId"
        textKey="residentId"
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
        placeholder={t(
          `onboarding.placeholders.${values.settlement.accountType}Number`,
        )}
        inputMode="numeric"
        onChangeText={text =>
          setFieldValue('settlement.accountNumber', groupDigits(text))
        }
        {...SENSITIVE_INPUT_PROPS}
      />
      <AnswerField name="settlement.bankName" textKey="bankName" />
      <AnswerField name="settlement.branchName" textKey="branchName" />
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
