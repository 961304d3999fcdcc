import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const DOCUMENTS = ['terms', 'privacyPolicy'] as const;

export function LegalLinks({ isDisabled }: { isDisabled: boolean }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <View style={styles.links}>
      {DOCUMENTS.map((document) => (
        <Touchable
          key={document}
          role="link"
          disabled={isDisabled}
          label={t(`legal.${document}.title`)}
          onPress={() => navigation.navigate('Legal', { document })}
        >
          <AppText variant="caption" tone="textSecondary" style={styles.link}>
            {t(`legal.${document}.title`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: { textDecorationLine: 'underline' },
});
