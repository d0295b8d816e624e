import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { FloatingButton } from '../../components/layout/Screen';
import { useCanWrite } from '../../store/session';

/** Opens the form `routeName` with `params`. It is hidden from a read-only member. */
export function AddButton({ label, icon = Plus, routeName, params }) {
  const navigation = useNavigation();
  return (
    useCanWrite() && (
      <FloatingButton
        label={label}
        icon={icon}
        onPress={() => navigation.navigate(routeName, params)}
      />
    )
  );
}
