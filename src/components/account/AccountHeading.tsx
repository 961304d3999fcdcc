import { StyleSheet, View } from 'react-native';

import type { LandscapeId } from '../../theme/landscapeThemes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { Illustration } from '../common/Illustration';

interface AccountHeadingProps {
  landscapeId: LandscapeId;
  icon?: IconName;
  title: string;
  message: string;
}

/** Compact, so that the form below it fits on the first screen. */
export function AccountHeading({ landscapeId, icon, title, message }: AccountHeadingProps) {
  return (
    <View style={styles.heading}>
      <Illustration landscapeId={landscapeId} icon={icon} size={84} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" tone="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
