import type { InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIncomingItemDeferral } from '../hooks/useIncomingItems';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { EmailEntryScreen } from '../screens/EmailEntryScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { clearCodeRequest, getPendingCodeEmail } from '../stores/signIn';
import type { SignedOutParamList } from './types';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator() {
  useIncomingItemDeferral();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen
        name="CodeEntry"
        component={CodeEntryScreen}
        listeners={{ beforeRemove: clearCodeRequest }}
      />
    </Stack.Navigator>
  );
}

/** Returns the stack that resumes an interrupted sign-in at code entry, if there is one. */
export function getResumedSignInState(): InitialState | undefined {
  const email = getPendingCodeEmail();
  return email
    ? {
        routes: [
          { name: 'Welcome' },
          { name: 'EmailEntry' },
          { name: 'CodeEntry', params: { email } },
        ],
      }
    : undefined;
}
