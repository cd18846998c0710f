import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { SheetHost } from '@/components/layout/hosts';
import { PRODUCT_NAME } from '@/constants/product';
import { useColours, useScheme } from '@/hooks/useTheme';
import { useWelcomePrompts } from '@/hooks/useWelcomePrompts';
import { useWidthClass } from '@/hooks/useWidthClass';
import { actionFor } from '@/utils/destinations';
import { LaterCodeProvider } from './LaterCodeProvider';
import { linking } from './linking';
import { RootStack } from './navigators';

const documentTitle = {
  formatter: (options?: { title?: string }) => (options?.title ? `${options.title} · ${PRODUCT_NAME}` : PRODUCT_NAME),
};

export function Navigation() {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  useWelcomePrompts(ready, () => navigation.dispatch(actionFor({ screen: 'Welcome' })));

  const { wide } = useWidthClass();
  const dark = useScheme() === 'dark';
  const { page } = useColours();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );

  return (
    <NavigationContainer ref={navigation} {...{ linking, theme, documentTitle }} onReady={() => setReady(true)}>
      <StatusBar style={wide ? 'light' : 'auto'} />
      <LaterCodeProvider>
        <SheetHost>
          <RootStack />
        </SheetHost>
      </LaterCodeProvider>
    </NavigationContainer>
  );
}
