import { AccountScreen } from '../screens/AccountScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { RegisterScreen } from '../screens/RegisterScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { Stack } from './stack';

export type AccountRoutes = {
  /** Returns to the screen below it once the user has signed in. */
  SignIn: undefined;
  Register: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Account: undefined;
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);
