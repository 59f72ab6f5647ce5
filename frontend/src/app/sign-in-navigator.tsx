import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { CodePage } from '@/pages/sign-in/code/code';
import { PhonePage } from '@/pages/sign-in/phone/phone';
import type { SignInParams } from '@/router/routes';
import { useNavigationTheme } from '@/theme';
import { useStackOptions } from './stack-options';

const Stack = createStackNavigator<SignInParams>();

export function SignInNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Phone" component={PhonePage} />
        <Stack.Screen name="Code" component={CodePage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
