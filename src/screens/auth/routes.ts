import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
};

export const signUpScreens = {
  Welcome: () => WelcomeScreen,
};

export const signInScreens = {
  SignIn: () => SignInScreen,
};
