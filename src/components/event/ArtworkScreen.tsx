import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventLook } from '../../theme/eventLook';
import { spacing } from '../../theme/tokens';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { BackButton } from '../common/HeaderButtons';
import { columnStyles } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ThemeArtwork, type ThemeArtworkProps } from './ThemeArtwork';

interface ArtworkScreenProps extends Omit<ThemeArtworkProps, 'theme'> {
  theme: EventLook['theme'];
  title: string;
  headerEnd?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose artwork runs from edge to edge, with its content centred. */
export function ArtworkScreen({
  title,
  headerEnd,
  footer,
  children,
  ...artwork
}: ArtworkScreenProps) {
  const insets = useSafeAreaInsets();
  const color = artwork.theme.textColor;
  return (
    <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ThemeArtwork {...artwork} />
      <FocusedStatusBar textColor={color} />
      <ScreenHeader
        title={title}
        color={color}
        start={<BackButton color={color} />}
        end={headerEnd}
      />
      <ScrollView contentContainerStyle={[columnStyles.column, styles.content]}>
        {children}
      </ScrollView>
      {footer && <View style={[columnStyles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
