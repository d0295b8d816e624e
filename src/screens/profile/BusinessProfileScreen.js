import { useTranslation } from 'react-i18next';
import { updateBusiness } from '../../api/businesses';
import {
  BusinessFields,
  businessSchema,
} from '../../components/forms/BusinessFields';
import { FormScreen } from '../../components/forms/FormLayouts';
import { useForm } from '../../components/forms/useForm';
import { showToast } from '../../components/overlays/Toast';
import { useBusiness } from '../../store/session';

export function BusinessProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, role, market } = useBusiness();
  const form = useForm({
    initialValues: { name, role, market },
    schema: businessSchema,
    async onSubmit(changes) {
      await updateBusiness(changes);
      showToast(t('business.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('business.profile')}
      submitLabel={t('common.save')}
    >
      <BusinessFields />
    </FormScreen>
  );
}
