import Constants from 'expo-constants';
import { Platform } from 'react-native';

function servingHost(): string | undefined {
  return Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '');
}

const port = process.env.EXPO_PUBLIC_API_PORT;

/**
 * `EXPO_PUBLIC_API_URL`, or else `EXPO_PUBLIC_API_PORT` on the machine that served the app.
 * With neither, the browser build calls its own origin.
 */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL || (port ? `http://${servingHost()}:${port}` : '');
