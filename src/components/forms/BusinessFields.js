import { BUSINESS_ROLES } from '@dawnstall/domain/permissions';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from './fields';
import { RadioCardField } from './RadioCardField';
import { createTextSchema } from './schemas';

const ROLE_AVATARS = {
  supplier: { icon: Sprout, tone: 'success' },
  distributor: { icon: Store, tone: 'info' },
  buyer: { icon: ShoppingBasket, tone: 'warning' },
};

export const businessSchema = z.object({
  name: createTextSchema(),
  role: z.enum(BUSINESS_ROLES),
  market: createTextSchema(),
});

export function BusinessFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="name"
        label={t('business.name')}
        placeholder={t('business.namePlaceholder')}
        autoCapitalize="words"
      />
      <RadioCardField
        name="role"
        label={t('business.role')}
        options={BUSINESS_ROLES.map(role => ({
          value: role,
          label: t(`business.roles.${role}`),
          caption: t(`business.roleHints.${role}`),
          avatar: ROLE_AVATARS[role],
        }))}
      />
      <TextField
        name="market"
        label={t('business.market')}
        placeholder={t('business.marketPlaceholder')}
        autoCapitalize="words"
      />
    </>
  );
}
