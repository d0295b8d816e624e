import { InputError } from '@dawnstall/domain/errors';
import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { updateBusiness } from '../../api/businesses';
import { BusinessCard } from '../../components/businesses/BusinessCard';
import { Card, Divider } from '../../components/Card';
import {
  BusinessFields,
  businessSchema,
} from '../../components/forms/BusinessFields';
import { SwitchField, TextField } from '../../components/forms/fields';
import { FormScreen } from '../../components/forms/FormLayouts';
import { createTextSchema } from '../../components/forms/schemas';
import { useForm } from '../../components/forms/useForm';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { DetailRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/Toast';
import { Column } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useBusiness, useCapability } from '../../store/session';
import { formatPhone } from '../../utils/formatNames';
import {
  BusinessDayFields,
  describeDayCutoff,
  formatDayCutoff,
  formatTimeZone,
} from './BusinessDayFields';

const profileSchema = businessSchema.extend({
  stallNumber: createTextSchema({ emptyValue: null }),
  address: createTextSchema({ emptyValue: null, maxLength: MAX_NOTE_LENGTH }),
  // The server validates it, because the app bundles the numbering plans of mobiles only.
  contactPhone: createTextSchema({ emptyValue: null }),
  timeZone: z.string(),
  dayCutoffMinutes: z.int(),
  usesWeighing: z.boolean(),
});

function createFormValues(business) {
  return {
    ...pick(business, [
      'name',
      'role',
      'market',
      'timeZone',
      'dayCutoffMinutes',
    ]),
    usesWeighing: Boolean(business.usesWeighing),
    stallNumber: business.stallNumber ?? '',
    address: business.address ?? '',
    contactPhone: business.contactPhone
      ? formatPhone(business.contactPhone)
      : '',
  };
}

function FormSection({ title, caption }) {
  return (
    <>
      <Divider />
      <Column gap="xxs">
        <Text role="heading" variant="title" color="primary">
          {title}
        </Text>
        <Caption>{caption}</Caption>
      </Column>
    </>
  );
}

function ProfileForm({ onSaved }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: createFormValues(useBusiness()),
    schema: profileSchema,
    async onSubmit(changes) {
      await updateBusiness(changes).catch(error => {
        if (
          error.details?.issues?.some(({ path }) => path === 'contactPhone')
        ) {
          form.setFieldError('contactPhone', t('errors.contact_phone_invalid'));
          throw new InputError('contact_phone_invalid', error.message);
        }
        throw error;
      });
      showToast(t('business.saved'));
      onSaved();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t('business.profile')}
      submitLabel={t('common.save')}
    >
      <BusinessFields />
      <SwitchField
        name="usesWeighing"
        label={t('business.weighing')}
        hint={t('business.weighingHint')}
      />
      <FormSection
        title={t('business.contactTitle')}
        caption={t('business.contactHint')}
      />
      <TextField
        name="stallNumber"
        label={t('business.stallNumber')}
        placeholder={t('business.stallNumberPlaceholder')}
        autoCapitalize="characters"
      />
      <TextField
        name="address"
        label={t('business.address')}
        placeholder={t('common.optional')}
        autoComplete="street-address"
      />
      <TextField
        name="contactPhone"
        label={t('business.contactPhone')}
        placeholder={t('business.contactPhonePlaceholder')}
        inputMode="tel"
      />
      <FormSection
        title={t('business.dayTitle')}
        caption={t('business.dayHint')}
      />
      <BusinessDayFields />
    </FormScreen>
  );
}

function ReadOnlyProfile() {
  const { t } = useTranslation();
  const values = createFormValues(useBusiness());
  return (
    <Screen>
      <StackHeader title={t('business.profile')} />
      <ScreenContent>
        <BusinessCard>
          {['stallNumber', 'address', 'contactPhone'].map(name => (
            <DetailRow
              key={name}
              label={t(`business.${name}`)}
              value={values[name] || t('business.notSet')}
            />
          ))}
        </BusinessCard>
        <Card>
          <DetailRow
            label={t('business.timeZone')}
            value={formatTimeZone(values.timeZone)}
          />
          <DetailRow
            label={t('business.dayCutoff')}
            value={formatDayCutoff(values.dayCutoffMinutes)}
          />
          <Caption>{describeDayCutoff(values.dayCutoffMinutes)}</Caption>
        </Card>
        <Notice message={t('business.readOnly')} />
      </ScreenContent>
    </Screen>
  );
}

export function BusinessProfileScreen({ navigation }) {
  return useCapability('manageBusiness') ? (
    <ProfileForm onSaved={navigation.goBack} />
  ) : (
    <ReadOnlyProfile />
  );
}
