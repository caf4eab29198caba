import appJson from '../../app.json';

export const AppOwnership = { Expo: 'expo' };
export const ExecutionEnvironment = { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' };

/** As a store build reports them. */
export default {
  appOwnership: null,
  deviceName: 'Test phone',
  executionEnvironment: ExecutionEnvironment.Bare,
  expoConfig: appJson.expo,
};
