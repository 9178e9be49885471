import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '../contexts/ThemeContext';
import { AccountScreen } from '../screens/account/AccountScreen';
import { GroupFormScreen } from '../screens/group-form/GroupFormScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ImportExportScreen } from '../screens/import-export/ImportExportScreen';
import { PlaceChooserScreen } from '../screens/place-chooser/PlaceChooserScreen';
import { PlaceFormScreen } from '../screens/place-form/PlaceFormScreen';
import { PlaceSheetScreen } from '../screens/place-sheet/PlaceSheetScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { TermsScreen } from '../screens/plan/TermsScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { SharingScreen } from '../screens/sharing/SharingScreen';
import { createNavigationTheme } from '../styles/libraryThemes';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Groups" component={GroupsScreen} />
        <Stack.Screen name="ImportExport" component={ImportExportScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Sharing" component={SharingScreen} />
        {/* History opens from a sheet, and on iOS only a modal can cover a modal. */}
        <Stack.Screen
          name="History"
          component={HistoryScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Group
          screenOptions={{
            presentation: 'transparentModal',
            animation: 'fade',
            animationDuration: 150,
          }}
        >
          <Stack.Screen name="PlaceSheet" component={PlaceSheetScreen} />
          <Stack.Screen name="PlaceChooser" component={PlaceChooserScreen} />
          <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
          <Stack.Screen name="GroupForm" component={GroupFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
