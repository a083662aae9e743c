import { useState, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColors } from '../theme/theme';

type PageScrollViewProps = Omit<ComponentProps<typeof ScrollView>, 'style'>;

/** Scrolls the content below a fixed header, and draws a divider while some is hidden under it. */
export function PageScrollView({ onScroll, ...props }: PageScrollViewProps): ReactElement {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      {...props}
      scrollEventThrottle={16}
      onScroll={(event) => {
        setIsScrolled(event.nativeEvent.contentOffset.y > 0);
        onScroll?.(event);
      }}
      style={[styles.scroller, { borderColor: isScrolled ? colors.border : colors.page }]}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { borderTopWidth: 1 },
});
