import fc from 'fast-check';

import { EVENT_DEFAULTS } from '../domain/records/event';
import { getContrast } from './contrast';
import { getEventLook } from './eventLook';
import { PALETTES } from './tokens';

const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

test('text reaches 4.5:1 on any custom colours', () => {
  fc.assert(
    fc.property(fc.array(color, { minLength: 1, maxLength: 2 }), (colors) => {
      const { theme } = getEventLook({ ...EVENT_DEFAULTS, colors }, false);
      return theme.colors.every((background) => getContrast(background, theme.textColor) >= 4.5);
    }),
    { seed: 20270110 },
  );
});

test('an unknown theme is displayed as the default', () => {
  expect(getEventLook({ ...EVENT_DEFAULTS, themeId: 'future' }, true).theme.id).toBe('sage');
});

describe.each(['light', 'dark'])('in the %s palette', (scheme) => {
  test.each(['text', 'textSecondary', 'accent', 'danger'])(
    '%s reaches 4.5:1 on every ground',
    (tone) => {
      const palette = PALETTES[scheme];
      const contrasts = ['background', 'surface', 'surfaceMuted', 'accentSoft', 'dangerSoft'].map(
        (ground) => getContrast(palette[ground], palette[tone]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
