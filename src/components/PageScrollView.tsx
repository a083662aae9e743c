import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useColors } from '../theme/theme';

/** Scrolls the content below a fixed header, and draws a divider while some is hidden under it. */
export function PageScrollView(props: Omit<ScrollViewProps, 'style' | 'onScroll'>): ReactElement {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      {...props}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      style={[styles.scroller, { borderColor: isScrolled ? colors.border : colors.page }]}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { borderTopWidth: 1 },
});
