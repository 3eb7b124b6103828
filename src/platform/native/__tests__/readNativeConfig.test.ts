import Constants from 'expo-constants';

import { readNativeConfig } from '../readNativeConfig';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

describe('readNativeConfig', () => {
  it('uses the API address of the build', () => {
    Object.assign(Constants, {
      expoConfig: { hostUri: 'laptop.test:8081', extra: { apiUrl: 'https://api.lacet.test' } },
    });

    expect(readNativeConfig().apiUrl).toBe('https://api.lacet.test');
  });

  it('finds the API at the host of Metro in a development build', () => {
    Object.assign(Constants, { expoConfig: { hostUri: 'laptop.test:8081' } });

    expect(readNativeConfig().apiUrl).toBe('http://laptop.test:8000');
  });

  it('names the missing setting when there is neither', () => {
    Object.assign(Constants, { expoConfig: {} });

    expect(readNativeConfig).toThrow('LACET_API_URL');
  });
});
