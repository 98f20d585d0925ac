import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** Where the API is. In development it defaults to the computer that serves the bundle. */
export const apiOrigin: string =
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? `http://${developmentHost}:3000`;

/** How a link that opens this app may begin. */
export const linkPrefixes: string[] = ['kickstand://', apiOrigin];
