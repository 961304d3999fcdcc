import { useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { PickerRow } from '../../src/components/common/PickerRow';
import { Row } from '../../src/components/common/Row';
import { Section } from '../../src/components/common/Section';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { DateTimeRow } from '../../src/components/pickers/DateTimeRow';
import { TimeZoneSheet } from '../../src/components/pickers/TimeZoneSheet';
import { getDateAt, getTimeAt, toIsoInstant } from '../../src/domain/time/calendar';
import { useDevice, useLocale } from '../../src/hooks/useStores';
import { useTick } from '../../src/hooks/useTick';
import { useDevServices } from '../DevServices';
import type { PermissionName, PermissionStatus } from '../fakeDevice';

const PERMISSION_STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied'];

export function DeviceControls() {
  const { device } = useDevServices();
  const { timeZone, isOnline } = useDevice((state) => state);
  const { uses24HourClock } = useLocale();
  const { permissions } = useStore(device.overrides);
  const nowMs = useTick((tickMs) => tickMs);
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const [date, time] = [getDateAt(nowMs, timeZone), getTimeAt(nowMs, timeZone)];
  const setOverrides = device.overrides.setState;

  return (
    <>
      <Section title="Device">
        <DateTimeRow
          label="Clock"
          date={date}
          time={time}
          onDateChange={(newDate) => device.setNow(toIsoInstant(newDate, time, timeZone))}
          onTimeChange={(newTime) => device.setNow(toIsoInstant(date, newTime, timeZone))}
        />
        <Row
          icon="globe-outline"
          label="Time zone"
          value={timeZone}
          onPress={() => setIsZoneSheetOpen(true)}
        />
        <Row
          icon="refresh"
          label="Use the real clock and zone"
          trailing={null}
          onPress={() => setOverrides({ clockOffsetMs: 0, timeZone: undefined })}
        />
        <SwitchRow
          icon="time-outline"
          label="24-hour clock"
          isOn={uses24HourClock}
          onChange={(isOn) => setOverrides({ uses24HourClock: isOn })}
        />
        <SwitchRow
          icon="wifi"
          label="Online"
          isOn={isOnline}
          onChange={(isOn) => setOverrides({ isOnline: isOn })}
        />
      </Section>
      {/* A phone uses its real permissions. */}
      {Platform.OS === 'web' && (
        <Section title="Permissions">
          {(Object.keys(permissions) as PermissionName[]).map((name) => (
            <PickerRow
              key={name}
              icon="key-outline"
              label={name}
              values={PERMISSION_STATUSES}
              selectedValue={permissions[name]}
              getLabel={(status) => status}
              onChange={(status) => device.setPermission(name, status)}
            />
          ))}
        </Section>
      )}
      {isZoneSheetOpen && (
        <TimeZoneSheet
          selectedTimeZone={timeZone}
          instantMs={nowMs}
          onSelect={(zone) => setOverrides({ timeZone: zone })}
          onClose={() => setIsZoneSheetOpen(false)}
        />
      )}
    </>
  );
}
