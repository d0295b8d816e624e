import { compact, union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useFinanceCategories } from '../../../api/financeEntries';
import { Chip } from '../../../components/Chips';
import { formatFinanceCategory } from '../../../components/finance/categories';
import { ChoiceField, useFormField } from '../../../components/forms/fields';
import { TextPromptSheet } from '../../../components/forms/TextPromptSheet';
import { openOverlay } from '../../../components/overlays/overlayStore';

export function FinanceCategoryField({ kind }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('category');
  const options = union(useFinanceCategories(kind), compact([value])).map(
    category => ({
      value: category,
      label: formatFinanceCategory({ kind, category }),
    }),
  );

  /** A name that an option already has selects that option, so that its total is not split. */
  function selectCategoryByName(name) {
    setValue(
      options.find(({ label }) => label.toLowerCase() === name.toLowerCase())
        ?.value ?? name,
    );
  }

  function promptForCategory() {
    openOverlay(TextPromptSheet, {
      title: t('finance.newCategory'),
      label: t('finance.categoryName'),
      submitLabel: t('common.add'),
      saveText: selectCategoryByName,
    });
  }

  return (
    <ChoiceField
      name="category"
      label={t('finance.category')}
      options={options}
    >
      <Chip
        label={t('finance.newCategory')}
        icon={Plus}
        onPress={promptForCategory}
      />
    </ChoiceField>
  );
}
