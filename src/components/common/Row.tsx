import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  icon?: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces the chevron. If the row has `onPress`, this must not be a control itself. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row({
  icon,
  label,
  description,
  value,
  isDestructive = false,
  isDisabled,
  trailing,
  onPress,
  ...accessibilityProps
}: RowProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      {icon && !isTextLarge && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} size={18} tone={isDestructive ? 'danger' : 'accent'} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <AppText tone={isDestructive ? 'danger' : 'text'} style={styles.shrinkable}>
            {label}
          </AppText>
          {value ? (
            <AppText variant="label" tone="textSecondary" style={styles.shrinkable}>
              {value}
            </AppText>
          ) : null}
        </View>
        {description ? (
          <AppText variant="caption" tone="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={17} tone="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      label={value ? t('common.labelWithValue', { label, value }) : label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  iconTile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.surfaceMuted,
  },
  destructiveTile: { backgroundColor: palette.dangerSoft },
  texts: { flex: 1, paddingVertical: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
}));
