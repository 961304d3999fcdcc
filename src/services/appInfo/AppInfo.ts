import type { Publisher } from '../../domain/publisher';

export interface AppInfo {
  /** The store version and the build number, such as "1.0.0 (12)". */
  version: string;
  /** The platform and its version (the API level on Android), such as "ios 18.2". */
  operatingSystem: string;
  publisher: Publisher;
}
