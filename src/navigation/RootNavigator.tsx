import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BlockedScreen } from '@/screens/Blocked/BlockedScreen';
import { PinScreen } from '@/screens/Pin/PinScreen';
import { ResetPinScreen } from '@/screens/Pin/ResetPinScreen';
import { RiskDisclosureScreen } from '@/screens/RiskDisclosure/RiskDisclosureScreen';
import { ClientIdScreen } from '@/screens/SignIn/ClientIdScreen';
import { CodeScreen } from '@/screens/SignIn/CodeScreen';
import { useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

import type { SignInRoutes } from './routes';
import { SignedInNavigator } from './SignedInNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useUnsentTicketBackup } from './useResumableNavigation';

const Stack = createNativeStackNavigator<SignInRoutes>();

/** Chooses the screens by session state. Nothing of the account is mounted until it is unlocked. */
export function RootNavigator() {
  const status = useSessionStore((state) => state.status);
  const hasAcceptedRisk = useSignInStore((state) => state.savedSession?.hasAcceptedRisk);
  const isResettingPin = useSignInStore((state) => state.restart?.isResettingPin);
  useUnsentTicketBackup();

  if (status === 'blocked') return <BlockedScreen />;
  if (status === 'active')
    return hasAcceptedRisk ? <SignedInNavigator /> : <RiskDisclosureScreen />;
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {status === 'signedOut' ? (
          <>
            <Stack.Screen name="ClientId" component={ClientIdScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </>
        ) : (
          <>
            {!isResettingPin && <Stack.Screen name="Pin" component={PinScreen} />}
            <Stack.Screen name="ResetPin" component={ResetPinScreen} />
          </>
        )}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
