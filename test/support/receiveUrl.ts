import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Delivers `url` to the running app, as the system does for a link or an opened file. */
export async function receiveUrl(url: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  if (!listener) throw new Error('The app has no listener for url events');
  await act(async () => listener({ url }));
}
