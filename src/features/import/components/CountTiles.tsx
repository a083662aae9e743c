import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatInteger } from '../../../domain/text/format';
import type { Tone } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';
import { useColors } from '../../../theme/theme';

export interface CountTileProps {
  readonly count: number;
  readonly label: string;
  /** A count of 0 is grey whatever its tone. */
  readonly tone: Tone;
  readonly onPress?: () => void;
}

export function CountTiles({ tiles }: { readonly tiles: readonly CountTileProps[] }): ReactElement {
  return (
    <View style={styles.tiles}>
      {tiles.map((tile) => (
        <CountTile key={tile.label} {...tile} isNarrow={tiles.length === 3} />
      ))}
    </View>
  );
}

function CountTile(props: CountTileProps & { readonly isNarrow: boolean }): ReactElement {
  const { count, label, tone, onPress, isNarrow } = props;
  const colors = useColors();
  const textColor = count === 0 ? 'secondaryText' : (`${tone}Text` as const);
  const backgroundColor = count === 0 ? colors.fill : colors[`${tone}Tint`];
  const style = [styles.tile, isNarrow && styles.narrowTile, { backgroundColor }];
  const accessibleLabel = `${formatInteger(count)} ${label}`;
  const content = (
    <>
      <AppText variant="readout" color={textColor} style={styles.count}>
        {formatInteger(count)}
      </AppText>
      <AppText variant="caption" color={textColor}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable label={accessibleLabel} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibleLabel} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  // Three tiles share a row while their texts fit.
  narrowTile: { flexBasis: 'auto', minWidth: '28%' },
  count: { fontSize: 24 },
});
