import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useProfileQuery } from '../api/profile';
import { isWriteRoute } from '../components/plan/writeRoutes';
import { CreateBusinessScreen } from '../screens/auth/CreateBusinessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ReadOnlyGuard } from '../screens/plan/ReadOnlyGuard';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { useSessionStore } from '../store/session';
import { colors } from '../theme';
import { businessScreens } from './businessScreens';
import { CapabilityGuard } from './CapabilityGuard';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { useAccessChangeDialog } from './useAccessChangeDialog';
import { usePlanEffects } from './usePlanEffects';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

function renderScreenLayout({ route, children }) {
  return (
    <ScreenErrorBoundary>
      <CapabilityGuard routeName={route.name}>
        {isWriteRoute(route.name) ? (
          <ReadOnlyGuard>{children}</ReadOnlyGuard>
        ) : (
          children
        )}
      </CapabilityGuard>
    </ScreenErrorBoundary>
  );
}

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
  const navigationRef = useNavigationContainerRef();
  useProfileQuery();
  useAccessChangeDialog();
  usePlanEffects(navigationRef);
  // The key discards every screen's state when the business changes.
  return (
    <NavigationContainer
      key={businessId}
      ref={navigationRef}
      theme={NAVIGATION_THEME}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(selectScreens({ isSignedIn, businessId })).map(
          ([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
