import { memo } from 'react';
import { View } from 'react-native';

import type { ImportDraft, SkippedRow } from '../../domain/import/importTypes';
import { getDraftEmoji } from '../../domain/import/planImport';
import { getOccurrence } from '../../domain/occurrences';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useDevice, useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { formatOccurrence } from '../../i18n/eventText';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { Checkmark } from './Checkmark';

interface DraftRowProps {
  draft: ImportDraft;
  isSelected: boolean;
  onToggle(lineNumber: number): void;
}

export const DraftRow = memo(function DraftRow({ draft, isSelected, onToggle }: DraftRowProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const date = formatOccurrence(
    locale,
    getOccurrence({ ...draft, mode: 'auto' }, 0, deviceTimeZone),
    {
      allDay: draft.allDay,
      dateStyle: draft.yearUnknown ? 'dayMonth' : 'medium',
      deviceTimeZone,
    },
  );
  const schedule =
    draft.repeat === 'none'
      ? date
      : t('event.dateWithDetail', { date, detail: t(`repeats.${draft.repeat}`) });
  const notices = draft.notices.map((notice) => t(`import.notices.${notice}`));
  const isTextLarge = useIsTextLarge();
  const emoji = isTextLarge ? '' : getDraftEmoji(draft);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={[draft.title, schedule, ...notices].reduce((first, second) =>
        t('common.list', { first, second }),
      )}
      onPress={() => onToggle(draft.lineNumber)}
      style={styles.row}
    >
      <Checkmark isChecked={isSelected} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {draft.title}
        </AppText>
        <AppText variant="label" tone="textSecondary">
          {schedule}
        </AppText>
        {notices.map((notice) => (
          <View key={notice} style={styles.notice}>
            <Icon name="information-circle-outline" size={16} tone="accent" />
            <AppText variant="caption" tone="accent" style={styles.noticeText}>
              {notice}
            </AppText>
          </View>
        ))}
      </View>
      {draft.reminderOffsets.length > 0 && (
        <Icon name="notifications-outline" size={17} tone="textSecondary" />
      )}
      {emoji !== '' && (
        <AppText maxFontSizeMultiplier={1} numberOfLines={1} style={styles.emoji}>
          {emoji}
        </AppText>
      )}
    </Touchable>
  );
});

export function SkippedRowItem({ row }: { row: SkippedRow }) {
  const styles = useStyles();
  const { t, formatPlainNumber } = useLocale();
  const line = t('import.line', { line: formatPlainNumber(row.lineNumber) });
  return (
    <View accessible style={styles.row}>
      <Icon
        name={row.reason === 'duplicate' ? 'copy-outline' : 'remove-circle-outline'}
        size={24}
        tone="textSecondary"
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {row.title || line}
        </AppText>
        <AppText variant="label" tone="textSecondary">
          {t(`import.reasons.${row.reason}`, { value: row.value })}
        </AppText>
        {row.title !== '' && (
          <AppText variant="caption" tone="textSecondary">
            {line}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
    backgroundColor: palette.surface,
  },
  texts: { flex: 1, minWidth: 0 },
  notice: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  noticeText: { flexShrink: 1 },
  emoji: { maxWidth: 32, fontSize: 21, lineHeight: 28 },
}));
