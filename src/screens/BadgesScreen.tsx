import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BadgeTile } from '../components/achievements/BadgeTile';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { useAchievements } from '../hooks/useAchievements';
import { useLocale, useStores } from '../hooks/useStores';
import { sizes, spacing } from '../theme/tokens';

const MIN_TILE_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, sizes.contentWidth) - 2 * spacing.screen;
  const fittingCount = Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale));
  return Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
}

export function BadgesScreen() {
  const { t } = useLocale();
  const { checkProgress } = useStores().achievements.getState();
  const achievements = useAchievements();
  const columnCount = useColumnCount();
  const unlockedCount = achievements.filter(({ unlockedAt }) => unlockedAt !== null).length;
  const completedCount = achievements.filter(({ progress, target }) => progress === target).length;

  // A count-up can reach its target while the app is open, with no save to trigger a check.
  useEffect(() => void checkProgress(), [checkProgress, completedCount]);

  return (
    <Screen title={t('tabs.Badges')} headerStart={null}>
      <AppText tone="textSecondary" isCentered>
        {t('badges.summary', { unlocked: unlockedCount, total: achievements.length })}
      </AppText>
      <View style={styles.grid}>
        {achievements.map((achievement) => (
          <View key={achievement.code} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <BadgeTile achievement={achievement} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
