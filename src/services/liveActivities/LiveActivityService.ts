import type { LiveActivityContent } from '../../domain/widgets/liveActivity';

/** ActivityKit on iOS, and an ongoing notification on Android. */
export interface LiveActivityService {
  /** Prompts if the system can still ask, and resolves to whether activities are allowed. */
  requestPermission(): Promise<boolean>;
  /** The visible activities. On iOS these include any that the system ended in the last 4 hours. */
  listIds(): Promise<string[]>;
  /** Resolves to the system's id of the new activity. */
  start(content: LiveActivityContent): Promise<string>;
  update(id: string, content: LiveActivityContent): Promise<void>;
  end(id: string): Promise<void>;
}
