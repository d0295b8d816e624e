import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { createBusiness } from '../../api/businesses';
import {
  BusinessFields,
  businessSchema,
} from '../../components/forms/BusinessFields';
import { FormScreen } from '../../components/forms/FormLayouts';
import { useForm, useRecordId } from '../../components/forms/useForm';
import { confirmAction } from '../../components/overlays/Dialog';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';

export function CreateBusinessScreen() {
  const { t } = useTranslation();
  const id = useRecordId();
  const form = useForm({
    initialValues: { name: '', role: 'distributor', market: '' },
    schema: businessSchema,
    onSubmit: values => createBusiness({ id, ...values }),
  });

  async function confirmAndSignOut() {
    if (
      await confirmAction({
        title: t('auth.changePhoneTitle'),
        message: t('auth.changePhoneMessage'),
        confirmLabel: t('auth.signOut'),
      })
    ) {
      await signOut();
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('business.create')}
      submitLabel={t('business.create')}
      onBack={confirmAndSignOut}
    >
      <Column gap="xs">
        <Text variant="heading" color="primary">
          {t('business.welcomeTitle')}
        </Text>
        <Text color="textSecondary">{t('business.welcomeMessage')}</Text>
      </Column>
      <BusinessFields />
    </FormScreen>
  );
}
