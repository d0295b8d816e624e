import { BUSINESS_ROLES } from '@dawnstall/domain/permissions';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { colors, sizes } from '../../theme';
import { IconAvatar } from '../Avatar';
import { RowCard } from '../Card';
import { ListRow } from '../lists/ListRow';
import { Field, TextField, useFormField } from './fields';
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

function RoleField() {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('role');
  return (
    <Field label={t('business.role')}>
      <RowCard role="radiogroup" aria-label={t('business.role')}>
        {BUSINESS_ROLES.map(role => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === value}
            aria-label={t(`business.roles.${role}`)}
            leading={<IconAvatar {...ROLE_AVATARS[role]} />}
            title={t(`business.roles.${role}`)}
            caption={t(`business.roleHints.${role}`)}
            onPress={() => setValue(role)}
          >
            {role === value ? (
              <CircleCheck size={sizes.iconLarge} color={colors.info} />
            ) : (
              <Circle size={sizes.iconLarge} color={colors.chartMuted} />
            )}
          </ListRow>
        ))}
      </RowCard>
    </Field>
  );
}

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
      <RoleField />
      <TextField
        name="market"
        label={t('business.market')}
        placeholder={t('business.marketPlaceholder')}
        autoCapitalize="words"
      />
    </>
  );
}
