import { signInScreens, signUpScreens } from '@/screens/auth/routes';

import { StackNavigator } from './StackNavigator';

const screens = { ...signUpScreens, ...signInScreens };

export function SignedOutNavigator() {
  return <StackNavigator screens={screens} />;
}
