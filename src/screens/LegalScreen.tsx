import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { useLocale, useStores } from '../hooks/useStores';
import { getLegalText } from '../i18n/legalText';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme/tokens';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { publisher } = useStores().services.appInfo;
  const text = getLegalText(route.params.document, publisher, useLocale());

  return (
    <Screen title={text.title}>
      <View style={styles.section}>
        <AppText variant="label" tone="textSecondary">
          {text.revision}
        </AppText>
        <AppText selectable>{text.introduction}</AppText>
      </View>
      {text.sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="headline">
            {heading}
          </AppText>
          <AppText selectable tone="textSecondary">
            {body}
          </AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.sm },
});
