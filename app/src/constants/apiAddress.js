import Constants from 'expo-constants';

const { extra, hostUri } = Constants.expoConfig;

// In development the API runs on the computer that serves the bundle.
const developmentAddress = hostUri && `http://${hostUri.replace(/:\d+$/, '')}:${extra.developmentPort}`;

export const apiAddress = extra.apiUrl || developmentAddress;
