import { compact, uniq } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/products';
import { Chip } from '../../components/Chips';
import { ChoiceField, useFormField } from '../../components/forms/fields';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet';
import { openOverlay } from '../../components/overlays/overlayStore';
import {
  BUILT_IN_CATEGORIES,
  formatCategory,
} from '../../components/products/categories';

export function CategoryField() {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('category');
  const usedCategories = (useProductsQuery().data ?? []).map(
    product => product.category,
  );
  const categories = uniq(
    compact([...BUILT_IN_CATEGORIES.keys(), ...usedCategories, value]),
  );

  async function addCategory() {
    const category = await openOverlay(TextPromptSheet, {
      title: t('products.newCategory'),
      label: t('products.category'),
      submitLabel: t('common.add'),
    });
    setValue(category ?? value);
  }

  return (
    <ChoiceField
      name="category"
      label={t('products.category')}
      options={categories.map(category => ({
        value: category,
        label: formatCategory(category),
      }))}
      onChange={category => setValue(category === value ? null : category)}
    >
      <Chip
        label={t('products.newCategory')}
        icon={Plus}
        onPress={addCategory}
      />
    </ChoiceField>
  );
}
