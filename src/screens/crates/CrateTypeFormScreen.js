import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createCrateType,
  removeCrateType,
  updateCrateType,
  useCrateTypesQuery,
} from '../../api/crates';
import { AmountField, TextField } from '../../components/forms/fields';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen';
import {
  createAmountSchema,
  createUniqueNameSchema,
} from '../../components/forms/schemas';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { showToast } from '../../components/overlays/Toast';
import { PendingFormScreen } from '../../components/QueryView';
import { formatAmountInput } from '../../utils/formatNumbers';

function createFormValues({ name = '', depositCents, archived = false } = {}) {
  return { name, depositCents: formatAmountInput(depositCents), archived };
}

function CrateTypeForm({ recordId, crateTypes = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = useRecordId(recordId);
  const [crateType] = useState(() =>
    crateTypes.find(candidate => candidate.id === id),
  );
  const form = useForm({
    initialValues: createFormValues(crateType),
    schema: z.object({
      name: createUniqueNameSchema(crateTypes, id),
      depositCents: createAmountSchema({ emptyValue: 0 }),
      archived: z.boolean(),
    }),
    onSubmit: saveCrateType,
  });

  async function saveCrateType(values) {
    const { name, depositCents } = values;
    await (crateType
      ? updateCrateType(id, values)
      : createCrateType({ id, name, depositCents }));
    showToast(t('common.savedRecord', { name }));
    navigation.goBack();
  }

  return (
    <RecordFormScreen
      form={form}
      title={crateType ? t('crates.editType') : t('crates.addType')}
      record={crateType}
      removeRecord={removeCrateType}
    >
      <TextField
        name="name"
        label={t('crates.typeName')}
        placeholder={t('crates.typeNamePlaceholder')}
        autoFocus={!crateType}
      />
      <AmountField
        name="depositCents"
        label={t('crates.deposit')}
        hint={crateType ? t('crates.depositEditHint') : t('crates.depositHint')}
      />
    </RecordFormScreen>
  );
}

export function CrateTypeFormScreen({ route }) {
  const { t } = useTranslation();
  const recordId = route.params?.recordId;
  const query = useCrateTypesQuery();
  return recordId && !query.data ? (
    <PendingFormScreen title={t('crates.editType')} query={query} />
  ) : (
    <CrateTypeForm recordId={recordId} crateTypes={query.data} />
  );
}
