import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { columnStyles } from '../common/Screen';
import { Touchable } from '../common/Touchable';

const LEGAL_LINKS = [
  { document: 'terms', labelKey: 'premium.terms' },
  { document: 'privacyPolicy', labelKey: 'premium.privacy' },
] as const;

/** Pinned below the Paywall. With large text on a small phone it scrolls by itself. */
export function PaywallFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.footer}
      contentContainerStyle={[
        columnStyles.column,
        styles.content,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.actions}>{children}</View>
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ document, labelKey }) => (
          <Touchable
            key={document}
            role="link"
            label={t(labelKey)}
            onPress={() => navigation.navigate('Legal', { document })}
          >
            <AppText variant="captionStrong" tone="accent" isCentered>
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  content: { paddingTop: spacing.md },
  actions: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
}));
