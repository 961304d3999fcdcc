import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useHaptics } from '../../hooks/useHaptics';
import { sizes } from '../../theme/tokens';
import { AppText } from '../common/AppText';

export const WHEEL_ROW_HEIGHT = sizes.touchTarget;
/** Rows visible above the selection, and below it. */
export const WHEEL_SIDE_ROW_COUNT = 2;

interface WheelProps {
  label: string;
  items: string[];
  selectedIndex: number;
  onChange(index: number): void;
}

/** One adjustable element for a screen reader; scrolled or tapped by everyone else. */
export function Wheel({ label, items, selectedIndex, onChange }: WheelProps) {
  const scrollRef = useRef<ScrollView>(null);
  const playHaptic = useHaptics();

  function selectIndex(index: number) {
    if (index === selectedIndex || index < 0 || index >= items.length) return;
    playHaptic('selection');
    onChange(index);
  }

  function scrollToIndex(index: number) {
    scrollRef.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated: false });
  }

  function jumpToIndex(index: number) {
    selectIndex(index);
    scrollToIndex(index);
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={items.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={items[selectedIndex]}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        jumpToIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.wheel}
    >
      <ScrollView
        ref={scrollRef}
        aria-hidden
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={WHEEL_ROW_HEIGHT}
        decelerationRate="fast"
        scrollEventThrottle={16}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        onScroll={({ nativeEvent }) =>
          selectIndex(Math.round(nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT))
        }
        contentContainerStyle={styles.content}
      >
        {items.map((item, index) => (
          <Pressable
            key={item}
            accessible={false}
            tabIndex={-1}
            onPress={() => jumpToIndex(index)}
            style={styles.row}
          >
            <AppText
              variant={index === selectedIndex ? 'title' : 'body'}
              tone={index === selectedIndex ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {item}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { minWidth: 84, height: (2 * WHEEL_SIDE_ROW_COUNT + 1) * WHEEL_ROW_HEIGHT },
  content: { paddingVertical: WHEEL_SIDE_ROW_COUNT * WHEEL_ROW_HEIGHT },
  row: { height: WHEEL_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
