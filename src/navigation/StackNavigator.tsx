import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';

import { createNavigationTheme, useAppTheme } from '@/theme/theme';

import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();
type AppStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
  interface RootNavigator extends AppStack {}
}

interface StackNavigatorProps {
  /**
   * Component getters by route name; the first is the initial route. Metro inlines each import at
   * its first use, so a screen's module is evaluated only when its route opens.
   */
  screens: Record<string, () => ComponentType<never>>;
  /** Mounted once navigation is possible. */
  children?: ReactNode;
}

export function StackNavigator({ screens, children }: StackNavigatorProps) {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParamList}
            getComponent={getComponent as () => ComponentType}
          />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
