import type { Category } from '../../domain/records/event';
import type { IconName } from '../common/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  birthday: 'gift-outline',
  anniversary: 'heart-outline',
  travel: 'airplane-outline',
  holiday: 'sparkles-outline',
  health: 'leaf-outline',
  work: 'briefcase-outline',
  school: 'school-outline',
  other: 'hourglass-outline',
};
