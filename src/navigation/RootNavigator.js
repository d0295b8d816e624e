import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useProfileQuery } from '../api/profile';
import { CreateBusinessScreen } from '../screens/auth/CreateBusinessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { useSessionStore } from '../store/session';
import { colors } from '../theme';
import { businessScreens } from './businessScreens';
import { useAccessChangeDialog } from './useAccessChangeDialog';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

function selectScreens({ isSignedIn, businessId }) {
  if (!isSignedIn) {
    return { SignIn: SignInScreen };
  }
  return {
    ...(businessId && businessScreens),
    CreateBusiness: CreateBusinessScreen,
    DeleteAccount: DeleteAccountScreen,
  };
}

export function RootNavigator() {
  const isSignedIn = useSessionStore(state => state.token !== null);
  const businessId = useSessionStore(state => state.businessId);
  useProfileQuery();
  useAccessChangeDialog();
  // The key discards every screen's state when the business changes.
  return (
    <NavigationContainer key={businessId} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(selectScreens({ isSignedIn, businessId })).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
