import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { ServicesContext } from '@/hooks/useServices';
import { market } from '@/testing/market';
import { createPhone, noReply } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator();
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const welcomeCloses = () => waitFor(() => expect(screen.queryByLabelText('Email')).toBeNull());
let member;

beforeAll(async () => {
  member = await market.signUp();
});

async function signIn({ email, password } = member) {
  type('Email', email);
  type('Password', password);
  await press('Sign in');
}

function AskingScreen() {
  const requireAccount = useRequireAccount();
  const [saves, setSaves] = useState(0);
  const save = () => requireAccount(() => setSaves((count) => count + 1), 'Sign in to save this horse.');
  return <Button label={`Saved ${saves}`} onPress={save} />;
}

/** A guest presses something that needs an account. */
async function openWelcome() {
  const phone = createPhone({ frozenClock: true });
  const services = phone.launch();
  const navigation = createNavigationContainerRef();
  render(
    <ServicesContext value={services}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Asking" component={AskingScreen} />
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  await press('Saved 0');
  await screen.findByText('Sign in to save this horse.');
  return { phone, navigation, ...services };
}

test('a new account keeps what was typed through each error, then resumes the action once', async () => {
  const { session } = await openWelcome();
  type('Email', member.email.toUpperCase());
  await press('Create an account');
  type('Password', 'short');
  await press('Create account');
  await screen.findByText('Name must have at least 2 characters');
  expect(screen.getByText('Password needs at least 10 characters')).toBeOnTheScreen();

  type('Name', 'Jo Rider');
  type('Password', 'a long password');
  await press('Create account');
  await waitFor(() => expect(screen.getByLabelText('Email').props.accessibilityHint).toMatch(/already/));
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('a long password');

  type('Email', ` New.${member.email} `);
  await press('Create account');
  await press('Saved 1');
  expect(await screen.findByText('Saved 2')).toBeOnTheScreen();
  expect(session.store.getState().account).toMatchObject({ displayName: 'Jo Rider', email: `new.${member.email}` });
});

test('continuing as a guest drops the action', async () => {
  const { navigation } = await openWelcome();
  await press('Continue as guest');
  await welcomeCloses();

  act(() => navigation.navigate('Welcome'));
  await signIn();
  await welcomeCloses();
  expect(screen.getByText('Saved 0')).toBeOnTheScreen();
});

test('no connection and a slow server each say so, and trying again signs in', async () => {
  const { phone } = await openWelcome();
  await phone.setConnected(false);
  await signIn();
  await screen.findByText(/Can't connect/);

  await phone.setConnected(true);
  const mend = phone.intercept('POST /auth/login', noReply);
  await press('Try again');
  await waitFor(() => expect(phone.requests).toContain('POST /auth/login'));
  await act(async () => phone.clock.advance(14_999));
  expect(screen.getByRole('button', { busy: true })).toBeOnTheScreen();
  await act(async () => phone.clock.advance(1));
  await screen.findByText(/taking too long/);

  mend();
  await press('Try again');
  expect(await screen.findByText('Saved 1')).toBeOnTheScreen();
});

test('Welcome opens by itself on the first launch and when a sign-in ends, and at no other start', async () => {
  const { phone } = await renderApp({ firstLaunch: true });
  await press('Continue as guest');
  await welcomeCloses();

  await renderApp({ phone, firstLaunch: true });
  await screen.findByText('Inbox');
  await act(async () => {});
  expect(screen.queryByLabelText('Email')).toBeNull();

  await renderApp({ phone, as: member });
  await market.call(null, 'POST', '/auth/logout', { refreshToken: phone.keychain.tokens.refreshToken });
  await renderApp({ phone });
  await screen.findByText('Your sign-in has ended. Sign in again to carry on.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
});
