import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { EmailEntryScreen } from '../screens/EmailEntryScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { SignedOutParamList } from './types';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
