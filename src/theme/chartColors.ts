import type { Category } from '../domain/records/event';

/** Mid-tones that show on both the light and the dark surface. A legend always names them. */
export const CATEGORY_COLORS: Record<Category, string> = {
  birthday: '#6E8B64',
  anniversary: '#B9658A',
  travel: '#CB7867',
  holiday: '#7F78BD',
  health: '#D4AB5C',
  work: '#2F86A0',
  school: '#74B5A8',
  other: '#9A9C96',
};
