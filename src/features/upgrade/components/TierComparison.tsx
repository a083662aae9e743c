import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { POINT_LIMIT_BY_TIER, type Tier } from '../../../domain/model/tier';
import { formatInteger } from '../../../domain/text/format';
import { RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

const COLUMN_WIDTH = { free: 56, full: 84 } as const;
const CARD_PADDING = 8;
/** The tier columns have a fixed width, so their text grows less than the feature names. */
const MAX_CELL_FONT_SCALE = 1.25;

interface Feature extends Readonly<Record<Tier, string | boolean>> {
  readonly name: string;
}

const FEATURES: readonly Feature[] = [
  {
    name: 'Point limit',
    free: formatInteger(POINT_LIMIT_BY_TIER.free),
    full: formatInteger(POINT_LIMIT_BY_TIER.full),
  },
  { name: 'Points are saved', free: false, full: true },
  { name: 'No ads', free: false, full: true },
  { name: 'Alerts, radar and map', free: true, full: true },
  { name: 'Import and export', free: true, full: true },
];

export function TierComparison(): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={[styles.highlight, { backgroundColor: colors.accentTint }]} />
      <View style={styles.row} aria-hidden>
        <AppText variant="label" color="secondaryText" style={styles.name}>
          What you get
        </AppText>
        <Cell tier="free" value="Free" />
        <Cell tier="full" value="Full" />
      </View>
      {FEATURES.map(({ name, free, full }) => (
        <View
          key={name}
          accessible
          aria-label={`${name}. Free: ${describeValue(free)}. Full: ${describeValue(full)}.`}
          style={[styles.row, styles.featureRow, { borderColor: colors.border }]}
        >
          <AppText style={styles.name}>{name}</AppText>
          <Cell tier="free" value={free} />
          <Cell tier="full" value={full} />
        </View>
      ))}
    </Card>
  );
}

function describeValue(value: string | boolean): string {
  if (typeof value === 'string') return value;
  return value ? 'yes' : 'no';
}

function Cell({
  tier,
  value,
}: {
  readonly tier: Tier;
  readonly value: string | boolean;
}): ReactElement {
  const colors = useColors();
  const color = tier === 'full' ? 'accentText' : 'secondaryText';
  const includedIcon = tier === 'full' ? 'check-circle' : 'check';
  return (
    <View style={[styles.cell, { width: COLUMN_WIDTH[tier] }]}>
      {typeof value === 'string' ? (
        <AppText variant="button" color={color} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {value}
        </AppText>
      ) : (
        <Icon name={value ? includedIcon : 'minus'} color={colors[color]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, paddingLeft: 16 },
  highlight: {
    position: 'absolute',
    top: CARD_PADDING,
    right: CARD_PADDING,
    bottom: CARD_PADDING,
    width: COLUMN_WIDTH.full,
    borderRadius: RADII.control,
  },
  row: { minHeight: 46, paddingVertical: 6, flexDirection: 'row', alignItems: 'center' },
  featureRow: { borderTopWidth: StyleSheet.hairlineWidth },
  name: { flex: 1 },
  cell: { alignItems: 'center' },
});
