import Constants from 'expo-constants';
import { Platform } from 'react-native';

const inBrowser = Platform.OS === 'web';
const host = inBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '');
const port = process.env.EXPO_PUBLIC_API_PORT;

/**
 * `EXPO_PUBLIC_API_URL`, or else `EXPO_PUBLIC_API_PORT` on the machine that served the app.
 * With neither, the browser build calls its own origin.
 */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL || (host && port ? `http://${host}:${port}` : '');

/** A phone has no origin to fall back on. */
export const API_URL_MISSING = !API_URL && !inBrowser;
