import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../Button';
import { Column } from '../Stack';
import { Text } from '../Text';
import { PrimaryBar } from './HeaderBars';
import { useScreenBack } from './useHardwareBack';

/**
 * The header of a pushed screen: back, title, and `children` as its actions. `onBack` replaces the
 * action of both the back button and Android back.
 */
export function StackHeader({ title, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useScreenBack(onBack);
  return (
    <PrimaryBar>
      <IconButton
        label={t('common.back')}
        icon={ChevronLeft}
        onPress={onBack ?? navigation.goBack}
      />
      <Column isFlexible>
        <Text
          role="heading"
          variant="title"
          weight="medium"
          color="textInverse"
          numberOfLines={2}
        >
          {title}
        </Text>
      </Column>
      {children}
    </PrimaryBar>
  );
}
