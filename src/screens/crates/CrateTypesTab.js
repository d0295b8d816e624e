import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { CrateAvatar } from '../../components/crates/CrateAvatar';
import { FloatingButton } from '../../components/layout/Screen';
import { CardList } from '../../components/lists/CardList';
import { createArchiveSections } from '../../components/lists/createArchiveSections';
import { ListRow } from '../../components/lists/ListRow';
import { useCanWrite } from '../../store/session';
import { formatAmount } from '../../utils/formatNumbers';

export function CrateTypesTab({ crateTypes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCanWrite('manageRecords');

  function renderCrateType({ id, name, depositCents }) {
    const openForm = () =>
      navigation.navigate('CrateTypeForm', { recordId: id });
    return (
      <ListRow
        leading={<CrateAvatar />}
        title={name}
        caption={
          depositCents > 0
            ? t('crates.depositEach', { amount: formatAmount(depositCents) })
            : t('crates.noDeposit')
        }
        hasChevron={canManage}
        onPress={canManage ? openForm : undefined}
      />
    );
  }

  return (
    <>
      <CardList
        sections={createArchiveSections(crateTypes)}
        renderItem={renderCrateType}
        hasFloatingButton={canManage}
      />
      {canManage && (
        <FloatingButton
          label={t('crates.addType')}
          icon={Plus}
          onPress={() => navigation.navigate('CrateTypeForm')}
        />
      )}
    </>
  );
}
