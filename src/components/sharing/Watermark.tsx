import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { pickTextColor, withOpacity } from '../../theme/contrast';
import { radii } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface WatermarkProps {
  color: string;
  /** 1 on a screen. On a card, the card's scale. */
  scale: number;
}

export function Watermark({ color, scale }: WatermarkProps) {
  const { t } = useLocale();
  const pillStyle = {
    paddingHorizontal: 13 * scale,
    paddingVertical: 5 * scale,
    borderColor: withOpacity(color, 0.25),
    backgroundColor: withOpacity(pickTextColor([color]), 0.3),
  };
  return (
    <View style={[styles.pill, pillStyle]}>
      <AppText
        color={color}
        allowFontScaling={false}
        style={{ fontSize: 12 * scale, lineHeight: 17 * scale }}
      >
        {t('sharing.watermarkText')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', borderWidth: StyleSheet.hairlineWidth, borderRadius: radii.round },
});
