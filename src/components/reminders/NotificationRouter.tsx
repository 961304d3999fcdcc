import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBaseStores } from '../../hooks/useStores';

/** Opens the event of a tapped notification above the open screens, so that no draft is lost. */
export function NotificationRouter() {
  const { notifications } = useBaseStores().services;
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps(({ screen, eventId }) => {
        const isTabScreenOpen = navigation.getState()?.index === 0;
        if (isTabScreenOpen) navigation.navigate('Tabs', { screen: 'Home' });
        navigation.navigate('EventDetail', { eventId });
        if (screen === 'capsule') navigation.navigate('Capsule', { eventId });
      }),
    [notifications, navigation],
  );

  return null;
}
