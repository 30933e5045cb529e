import type { AccessCode } from '@/services/registration';

import { PasswordResetScreen } from './PasswordResetScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignUp: AccessCode;
  SignIn: { email: string } | undefined;
  PasswordReset: { email: string };
};

export const signUpScreens = {
  Welcome: () => WelcomeScreen,
  SignUp: () => SignUpScreen,
};

/** These are in the signed-in stack too, for a session whose token was refused. */
export const signInScreens = {
  SignIn: () => SignInScreen,
  PasswordReset: () => PasswordResetScreen,
};
