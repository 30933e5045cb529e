import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsSignInRequired } from '@/hooks/useServices';

/** Opens sign-in above the current screen when the token is refused or unreadable. */
export function SignInRedirect() {
  const navigation = useNavigation();
  const isSignInRequired = useIsSignInRequired();
  useEffect(() => {
    if (isSignInRequired) {
      navigation.navigate('SignIn');
    }
  }, [isSignInRequired, navigation]);
  return null;
}
