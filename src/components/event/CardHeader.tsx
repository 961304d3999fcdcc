import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type EventContent, toKnownCategory } from '../../domain/records/event';
import { useNextOccurrence } from '../../hooks/useCounter';
import { useLocale } from '../../hooks/useStores';
import { withOpacity } from '../../theme/contrast';
import type { EventLook } from '../../theme/eventLook';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { CATEGORY_ICONS } from './categoryIcons';

interface CardHeaderProps {
  event: EventContent;
  caption: string;
  look: EventLook;
  children: ReactNode;
}

export function CardHeader({ event, caption, look, children }: CardHeaderProps) {
  const locale = useLocale();
  const { hasTodayMark } = useNextOccurrence(event);
  const color = look.theme.textColor;

  return (
    <View style={styles.header}>
      <View style={[styles.emojiTile, { backgroundColor: withOpacity(color, 0.16) }]}>
        {event.emoji ? (
          <AppText color={color} maxFontSizeMultiplier={1} numberOfLines={1} style={styles.emoji}>
            {event.emoji}
          </AppText>
        ) : (
          <Icon name={CATEGORY_ICONS[toKnownCategory(event.category)]} size={20} color={color} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText
          variant="headline"
          color={color}
          numberOfLines={2}
          style={{ fontFamily: look.font.title }}
        >
          {event.title}
        </AppText>
        <AppText variant="caption" color={color}>
          {caption}
        </AppText>
      </View>
      <View style={styles.marks}>
        {hasTodayMark && (
          <View style={[styles.todayMark, { backgroundColor: color }]}>
            <AppText variant="captionStrong" color={look.theme.colors[0]}>
              {locale.t('counter.today')}
            </AppText>
          </View>
        )}
        {event.repeat !== 'none' && <Icon name="repeat" size={17} color={color} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  emojiTile: {
    width: 40,
    height: 40,
    marginTop: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile + 2,
  },
  emoji: { fontSize: 21, lineHeight: 28 },
  texts: { flex: 1, alignItems: 'flex-start' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 24 },
  todayMark: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.round },
});
