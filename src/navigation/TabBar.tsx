import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useLocale } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import { sizes } from '../theme/tokens';
import type { TabParams } from './routes';

const TAB_ICONS = {
  Home: 'hourglass',
  Widgets: 'grid',
  Insights: 'stats-chart',
  Badges: 'ribbon',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routeNames.map((routeName, index) => {
          const name = routeName as keyof TabParams;
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                tone={tone}
              />
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.contentWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.row },
}));
