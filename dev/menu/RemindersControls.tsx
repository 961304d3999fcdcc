import { Platform } from 'react-native';

import { Row } from '../../src/components/common/Row';
import { Section } from '../../src/components/common/Section';
import { useDevice, useLocale } from '../../src/hooks/useStores';
import { useTick } from '../../src/hooks/useTick';
import { formatFireTime } from '../../src/i18n/reminderText';
import type { NotificationRequest } from '../../src/services/notifications/Notifications';
import { useDevServices } from '../DevServices';
import type { FakeNotifications } from '../fakeNotifications';

const MAX_ROW_COUNT = 3;

/** The browser preview's notification centre. A phone has its own. */
export function RemindersControls() {
  return Platform.OS === 'web' ? <FakeNotificationCenter /> : null;
}

function FakeNotificationCenter() {
  const notifications = useDevServices().notifications as FakeNotifications;
  const locale = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const nowMs = useTick((tickMs) => tickMs);
  const pending = notifications.listPending();
  const delivered = notifications.listDelivered();

  const renderRow = (request: NotificationRequest) => (
    <Row
      key={request.id}
      icon={delivered.includes(request) ? 'notifications' : 'time-outline'}
      label={request.title}
      value={formatFireTime(locale, request.fireAtMs, nowMs, timeZone)}
      description={request.body}
      onPress={() => notifications.simulateTap(request)}
    />
  );

  return (
    <Section
      title="Notifications"
      footnote="Move the clock to deliver a notification. Press one to simulate a tap on it."
    >
      <Row label={`${delivered.length} delivered, ${pending.length} pending`} />
      {delivered.slice(-MAX_ROW_COUNT).map(renderRow)}
      {pending.slice(0, MAX_ROW_COUNT).map(renderRow)}
    </Section>
  );
}
