import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { PlansScreen } from '../screens/account/PlansScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { EmployeePickerScreen } from '../screens/logs/editor/EmployeePickerScreen';
import { LogEditorScreen } from '../screens/logs/editor/LogEditorScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { NIGHT, usePalette } from '../theme';
import type { StackParams } from '../types/routes';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackParams>();

export function AccountStack(): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => {
    const base = palette === NIGHT ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.page } };
  }, [palette]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        <Stack.Screen name="LogEditor" component={LogEditorScreen} />
        <Stack.Screen name="EmployeePicker" component={EmployeePickerScreen} />
        <Stack.Screen name="Outbox" component={OutboxScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SignIn">
          {({ navigation }) => <SignInScreen onDone={() => navigation.isFocused() && navigation.goBack()} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
