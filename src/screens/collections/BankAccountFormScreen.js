import {
  createNumberParsers,
  MAX_ANSWER_LENGTH,
  SETTLEMENT_ACCOUNT_TYPES,
} from '@dawnstall/domain/onboarding';
import { useTranslation } from 'react-i18next';
import { luhnChecksumValidate as validateLuhn } from 'stdnum/lib/cjs/util/checksum';
import { z } from 'zod';
import { linkBankAccount, useBankLinkQuery } from '../../api/collections';
import { RowCard } from '../../components/Card';
import { ChoiceField, TextField } from '../../components/forms/fields';
import { FormScreen } from '../../components/forms/FormLayouts';
import {
  createFieldSchema,
  createTextSchema,
} from '../../components/forms/schemas';
import { useForm } from '../../components/forms/useForm';
import { ListRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/Toast';
import { PaymentMethodAvatar } from '../../components/PaymentMethodAvatar';
import { PendingFormScreen } from '../../components/QueryView';
import { formatChannelName } from './ChannelRow';

const { parseAccountNumber } = createNumberParsers({ validateLuhn });

function createAccountSchema({ accountType }) {
  return z.object({
    accountType: z.enum(SETTLEMENT_ACCOUNT_TYPES),
    holderName: createTextSchema({ maxLength: MAX_ANSWER_LENGTH }),
    accountNumber: createFieldSchema(text =>
      parseAccountNumber(text, accountType),
    ),
  });
}

function BankAccountForm({ navigation, providerName }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      accountType: 'personal',
      holderName: '',
      accountNumber: '',
    },
    schema: createAccountSchema,
    async onSubmit(account) {
      await linkBankAccount(account);
      showToast(t('collections.bank.linked'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('collections.setup.bank')}
      submitLabel={t('collections.bank.submit')}
    >
      <RowCard>
        <ListRow
          leading={<PaymentMethodAvatar method="bank" />}
          title={formatChannelName({ channel: 'bank', providerName })}
          caption={t('collections.bank.intro')}
        />
      </RowCard>
      <ChoiceField
        name="accountType"
        label={t('collections.bank.accountType')}
        options={SETTLEMENT_ACCOUNT_TYPES.map(value => ({
          value,
          label: t(`collections.bank.accountTypes.${value}`),
        }))}
      />
      <TextField
        name="holderName"
        label={t('collections.bank.holderName')}
        hint={t('collections.bank.holderNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="accountNumber"
        label={t('collections.bank.accountNumber', {
          context: form.values.accountType,
        })}
        inputMode="numeric"
        autoComplete="off"
      />
      <Notice tone="neutral" message={t('collections.bank.privacy')} />
    </FormScreen>
  );
}

export function BankAccountFormScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useBankLinkQuery();
  return query.data ? (
    <BankAccountForm
      navigation={navigation}
      providerName={query.data.providerName}
    />
  ) : (
    <PendingFormScreen title={t('collections.setup.bank')} query={query} />
  );
}
