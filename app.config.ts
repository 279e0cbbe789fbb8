import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Mining Daily Log',
  slug: 'mining-daily-log',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: [['./plugins/withStorageSize', { megabytes: 1024 }]],
};

export default config;
