import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useSetting } from '../../../components/hooks/useServices';
import { IconTile } from '../../../components/IconTile';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { Touchable } from '../../../components/Touchable';
import type { Category } from '../../../domain/model/category';
import { formatCount } from '../../../domain/text/format';
import { RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';
import { describeAlertSettings } from '../describeCategory';
import { useCategoryPointCount } from '../hooks/useCategoryPointCount';
import { useCategoryUpdate } from '../hooks/useCategoryUpdate';

/** Opens the category's editor; its switch turns the category's alerts on and off. */
export function CategoryCard({ category }: { readonly category: Category }): ReactElement {
  const { id, name, icon, color, enabled } = category;
  const colors = useColors();
  const navigation = useNavigation();
  const updateCategory = useCategoryUpdate(id);
  const pointsText = formatCount(useCategoryPointCount(id), 'point');
  const settingsText = describeAlertSettings(category, useSetting('units'));

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${name}, ${pointsText}`}
        accessibilityHint={settingsText}
        onPress={() => navigation.navigate('CategoryEditor', { categoryId: id })}
        style={styles.main}
      >
        <IconTile icon={icon} color={color} />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.8}>
            {name}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption">{pointsText}</AppText>
            <AppText variant="caption" color="secondaryText" style={styles.settings}>
              {settingsText}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      <Touchable
        role="switch"
        label={`Alerts for ${name}`}
        aria-checked={enabled}
        onPress={() => updateCategory({ enabled: !enabled })}
        style={styles.toggle}
      >
        {/* The list recycles cards; the key stops a recycled switch from animating. */}
        <SwitchIndicator key={id} isOn={enabled} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: 8, padding: 0, borderRadius: RADII.row },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  settings: { flexShrink: 1 },
  divider: { width: 1, marginVertical: 16 },
  toggle: { justifyContent: 'center', paddingHorizontal: 12 },
});
