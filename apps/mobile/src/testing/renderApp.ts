import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Schemas } from '@seedha/api';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { queryClient } from '@/api';
import { setSession } from '@/api/session';
import { sessionStore } from '@/platform/sessionStore';
import { rememberLink } from '@/session/pendingLink';
import { fakeServer, type Handlers } from './fakeServer';

interface Options {
  at?: string;
  /** Who is signed in. Left out, nobody is. */
  me?: Schemas['Me'];
  server?: Handlers;
}

/** The real app and its routes on a phone-sized screen, with only the network faked. Timers are fake. */
export async function renderApp(options: Options = {}) {
  const { me } = options;
  const size = { width: 390, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  rememberLink(null);
  await setSession(null);
  await sessionStore.writeOwedSignOut(null);
  await AsyncStorage.clear();
  await setSession(me ? { token: 'test-token', accountId: me.account.id } : null);
  return launch(options);
}

/** Closes the app and opens it again, with whatever it left on the device. */
export function relaunchApp(options: Options = {}) {
  screen.unmount();
  queryClient.clear();
  return launch(options);
}

async function launch({ at = '/', me, server = {} }: Options) {
  const { calls } = fakeServer({
    getConfig: () => ({ mode: 'live', sampleAccounts: [] }),
    getMe: () => me,
    ...server,
  });

  const { getPathname } = renderRouter('./app', { initialUrl: at });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {
    calls,
    path: getPathname,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
  };
}

/** The open web view tries to go to an address. */
export async function webViewGoesTo(url: string) {
  fireEvent(await screen.findByTestId('web-view'), 'shouldStartLoadWithRequest', { url });
}
