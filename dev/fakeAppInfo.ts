import type { AppInfo } from '../src/services/appInfo/AppInfo';

export const fakeAppInfo: AppInfo = {
  version: '1.0.0 (dev)',
  operatingSystem: 'development',
  publisher: {
    name: 'Example Ltd',
    address: '1 Example Street, London',
    email: 'support@example.com',
  },
};
