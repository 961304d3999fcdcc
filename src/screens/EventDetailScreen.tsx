import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '../components/common/FocusedStatusBar';
import { BackButton } from '../components/common/HeaderButtons';
import { IconButton } from '../components/common/IconButton';
import { columnStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { DetailBody } from '../components/detail/DetailBody';
import { DetailHero } from '../components/detail/DetailHero';
import { EventGate } from '../components/event/EventGate';
import type { EventRecord } from '../domain/records/recordTypes';
import { useEventLook } from '../hooks/useEventLook';
import { useLocale } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import type { ScreenProps } from '../navigation/routes';
import { radii, sizes, spacing } from '../theme/tokens';

/** The scroll distance over which the header becomes opaque. */
const HEADER_FADE_DISTANCE = 40;

function EventDetail({ event }: { event: EventRecord }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  const look = useEventLook(event);
  const { textColor, colors, accentColor } = look.theme;
  const params = { eventId: event.id };

  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollY.set(contentOffset.y),
  );
  const headerFillStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, scrollY.get() / HEADER_FADE_DISTANCE),
  }));

  return (
    <View style={styles.screen}>
      <FocusedStatusBar textColor={textColor} />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors[0] }, headerFillStyle]}
        />
        <ScreenHeader
          start={<BackButton color={textColor} />}
          end={
            <>
              <IconButton
                icon="share-outline"
                label={t('detail.share')}
                color={textColor}
                onPress={() => navigation.navigate('Share', params)}
              />
              <IconButton
                icon="create-outline"
                label={t('detail.edit')}
                color={textColor}
                onPress={() => navigation.navigate('EventEditor', params)}
              />
            </>
          }
        />
      </View>
      <Animated.ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
      >
        <DetailHero event={event} look={look} topInset={insets.top + sizes.header} />
        <View style={[styles.body, { paddingBottom: insets.bottom + spacing.xxl }]}>
          <View style={[columnStyles.column, styles.sections]}>
            <DetailBody event={event} accentColor={accentColor} />
          </View>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  return (
    <EventGate eventId={route.params.eventId}>{(event) => <EventDetail event={event} />}</EventGate>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { position: 'absolute', top: 0, width: '100%', zIndex: 1 },
  body: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: palette.background,
  },
  sections: { gap: spacing.md },
}));
