import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { useNotificationPresses } from '../notifications/useNotificationPresses';
import { useNotificationPrompt } from '../notifications/useNotificationPrompt';
import { CrashScreen } from '../screens/accounts/CrashScreen';
import { RegisterAgainScreen } from '../screens/accounts/RegisterAgainScreen';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { ReportsScreen } from '../screens/admin/ReportsScreen';
import { BlockedScreen } from '../screens/blocked/BlockedScreen';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import { IdentityScreen } from '../screens/identity/IdentityScreen';
import { KeyMismatchScreen } from '../screens/new-chat/KeyMismatchScreen';
import { NewChatScreen } from '../screens/new-chat/NewChatScreen';
import { ConnectScreen } from '../screens/onboarding/ConnectScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DisplayNameScreen } from '../screens/settings/DisplayNameScreen';
import { LicenceScreen } from '../screens/settings/LicenceScreen';
import { PushMethodScreen } from '../screens/settings/PushMethodScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { getActiveAccount } from '../store/accounts-store';
import { ClientContext } from '../store/useClient';
import { useServices } from '../store/useServices';
import { AccountNavigationContainer } from './AccountNavigationContainer';
import { HomeScreen } from './HomeScreen';
import type { RouteParameters } from './routes';
import { SwitchAccountScreen } from './SwitchAccountScreen';

const Stack = createNativeStackNavigator<RouteParameters>();

/** The screens of the active account. Each account has its own stack, so nothing carries over. */
function AccountNavigator(): ReactElement | null {
  const { accounts } = useServices();
  const phase = useStore(accounts.state, (state) => state.phase);
  const account = useStore(accounts.state, getActiveAccount);
  if (phase === 'loading') return null;

  const client = account?.status === 'ready' ? account.client : null;
  return (
    <ClientContext key={account?.id ?? phase} value={client}>
      <AccountNavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false, keyboardHandlingEnabled: true }}>
          {phase === 'loaded' && account === null ? (
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
          ) : (
            <Stack.Screen name="Chats" component={HomeScreen} />
          )}
          {client !== null && (
            <Stack.Group>
              <Stack.Screen name="NewChat" component={NewChatScreen} />
              <Stack.Screen name="KeyMismatch" component={KeyMismatchScreen} />
              <Stack.Screen
                name="Conversation"
                component={ConversationScreen}
                getId={({ params }) => String(params.contactId)}
                // A swipe to the right replies, so on iOS only the screen's edge goes back.
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="Requests" component={RequestsScreen} />
              <Stack.Screen name="Blocked" component={BlockedScreen} />
              <Stack.Screen name="Profile" component={ProfileScreen} />
              <Stack.Screen name="Report" component={ReportScreen} />
              <Stack.Screen name="Identity" component={IdentityScreen} />
              <Stack.Screen name="RegisterAgain" component={RegisterAgainScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
              <Stack.Screen name="PushMethod" component={PushMethodScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen name="Licence" component={LicenceScreen} />
              <Stack.Screen name="Admin" component={AdminScreen} />
              <Stack.Screen name="Reports" component={ReportsScreen} />
            </Stack.Group>
          )}
          {phase === 'loaded' && (
            <Stack.Group>
              <Stack.Screen name="Connect" component={ConnectScreen} />
              <Stack.Screen name="Scanner" component={ScannerScreen} />
              <Stack.Screen
                name="SwitchAccount"
                component={SwitchAccountScreen}
                options={{ animation: 'none' }}
              />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </AccountNavigationContainer>
    </ClientContext>
  );
}

export function RootNavigator(): ReactElement {
  const { platform } = useServices();
  // Above the error boundary, because subscribing again would repeat the launch press.
  useNotificationPresses();
  useNotificationPrompt();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => platform.reportError(error)}>
      <AccountNavigator />
    </ErrorBoundary>
  );
}
