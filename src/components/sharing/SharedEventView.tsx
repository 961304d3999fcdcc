import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { completeEventDraft } from '../../domain/records/event';
import { DEFAULT_EVENT_DISPLAY } from '../../domain/records/eventDisplay';
import { getSharedAppearance, getViewerSchedule } from '../../domain/sharing/publicEvent';
import type { SharedView } from '../../domain/sharing/shareLink';
import { useAction } from '../../hooks/useAction';
import { useUnitSegment } from '../../hooks/useCounter';
import { useEvent, useRecords } from '../../hooks/useRecords';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';
import { formatOccurrence } from '../../i18n/eventText';
import { storedLinks } from '../../stores/sharing/storedLinks';
import { getEventLook } from '../../theme/eventLook';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ArtworkButton } from '../event/ArtworkButton';
import { ArtworkScreen } from '../event/ArtworkScreen';
import { HeroCounter } from '../event/HeroCounter';
import { Watermark } from './Watermark';

interface SharedEventViewProps {
  slug: string;
  view: SharedView;
  onOpenEvent(eventId: string): void;
}

/** The height of the footer, above which the horizon lies. */
const FOOTER_HEIGHT = 130;

export function SharedEventView({ slug, view, onOpenEvent }: SharedEventViewProps) {
  const { title, emoji, targetAt, theme } = view.event;
  const { records, clock } = useStores();
  const locale = useLocale();
  const { t } = locale;
  const { runAction } = useAction();
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const schedule = useMemo(
    () => getViewerSchedule(targetAt, deviceTimeZone),
    [targetAt, deviceTimeZone],
  );
  const segment = useUnitSegment(schedule, DEFAULT_EVENT_DISPLAY);
  // The server has checked `theme` against its owner's entitlement.
  const look = useMemo(() => getEventLook(getSharedAppearance(theme), true), [theme]);
  const color = look.theme.textColor;

  const ownLink = useRecords((data) => storedLinks.read(data).find((link) => link.slug === slug));
  const ownEvent = useEvent(ownLink?.eventId ?? '');
  // A copy never takes the original's id, because sync would replace the original with it. Its id
  // derives from the slug, so that opening the link again adds no duplicate.
  const eventId = ownEvent?.id ?? `shared-${slug}`;
  const isAdded = useEvent(eventId) !== undefined;

  async function openEvent() {
    if (!isAdded) {
      const draft = { title, emoji, ...schedule, ...getSharedAppearance(theme) };
      const content = completeEventDraft(draft, clock.getNowMs());
      await records.getState().save([{ type: 'event', id: eventId, content }]);
    }
    onOpenEvent(eventId);
  }

  return (
    <ArtworkScreen
      theme={look.theme}
      layout="hero"
      bottomInset={FOOTER_HEIGHT}
      title={t('sharing.viewer.title')}
      footer={
        <>
          {view.watermark && <Watermark color={color} scale={1} />}
          <ArtworkButton
            label={t(isAdded ? 'sharing.viewer.open' : 'sharing.viewer.add')}
            icon={isAdded ? 'checkmark' : 'add'}
            color={color}
            onPress={() => runAction(openEvent)}
          />
          {!isAdded && (
            <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={1.4}>
              {t('sharing.viewer.copyNote')}
            </AppText>
          )}
        </>
      }
    >
      <View style={styles.hero}>
        {emoji !== '' && (
          <AppText aria-hidden isCentered maxFontSizeMultiplier={1} style={styles.emoji}>
            {emoji}
          </AppText>
        )}
        <AppText
          role="heading"
          variant="largeTitle"
          color={color}
          isCentered
          style={{ fontFamily: look.font.title }}
        >
          {title}
        </AppText>
        <AppText variant="label" color={color} isCentered>
          {formatOccurrence(locale, segment.occurrence, {
            allDay: schedule.allDay,
            dateStyle: 'full',
            deviceTimeZone,
          })}
        </AppText>
        <HeroCounter title={title} segment={segment} look={look} />
      </View>
    </ArtworkScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingBottom: 2 * spacing.section },
  emoji: { fontSize: 48, lineHeight: 64 },
});
