import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../store/session';
import { TextButton } from '../Button';

/** Offers the import of `kind` beneath an empty list, to the members who may import. */
export function ImportButton({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useCanWrite('manageRecords') && (
      <TextButton
        label={t('imports.open')}
        icon={FileUp}
        onPress={() => navigation.navigate('ImportForm', { kind })}
      />
    )
  );
}
