import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { PlansScreen } from '../screens/account/PlansScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { NIGHT, usePalette } from '../theme';
import type { StackParams } from '../types/routes';
import { HomeTabs } from './HomeTabs';

const Stack = createNativeStackNavigator<StackParams>();

// The editor, with its capture and export code, is evaluated when it is first opened rather than at launch.
/* eslint-disable @typescript-eslint/no-require-imports */
const logEditor = () =>
  (require('../screens/logs/editor/LogEditorScreen') as typeof import('../screens/logs/editor/LogEditorScreen'))
    .LogEditorScreen;
const employeePicker = () =>
  (
    require('../screens/logs/editor/EmployeePickerScreen') as typeof import('../screens/logs/editor/EmployeePickerScreen')
  ).EmployeePickerScreen;
/* eslint-enable @typescript-eslint/no-require-imports */

function SignInAgain({ navigation }: NativeStackScreenProps<StackParams, 'SignIn'>): ReactElement {
  return <SignInScreen onDone={() => navigation.isFocused() && navigation.goBack()} />;
}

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
        <Stack.Screen name="LogEditor" getComponent={logEditor} />
        <Stack.Screen name="EmployeePicker" getComponent={employeePicker} />
        <Stack.Screen name="Outbox" component={OutboxScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SignIn" component={SignInAgain} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
