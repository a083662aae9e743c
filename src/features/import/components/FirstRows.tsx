import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SpeedLimitSign } from '../../../components/SpeedLimitSign';
import type { PointContent } from '../../../domain/model/point';
import { formatCompassPoint, formatCoordinates } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';

export function FirstRows({ points }: { readonly points: readonly PointContent[] }): ReactElement {
  const divider = [styles.divider, { borderColor: useColors().border }];
  return (
    <Section label={points.length === 1 ? 'First row' : `First ${points.length} rows`}>
      {points.map((point, index) => (
        <View key={index} style={index > 0 && divider}>
          <Row
            title={point.name}
            subtitle={describePosition(point)}
            trailing={
              point.speedLimitKmh === undefined ? undefined : (
                <SpeedLimitSign speedLimitKmh={point.speedLimitKmh} />
              )
            }
          />
        </View>
      ))}
    </Section>
  );
}

function describePosition(point: PointContent): string {
  const coordinates = formatCoordinates(point);
  if (point.directionDeg === undefined) return coordinates;
  const heading = formatCompassPoint(point.directionDeg);
  const opposite = formatCompassPoint(point.directionDeg + 180);
  return `${coordinates} · heading ${point.isBidirectional ? `${heading} and ${opposite}` : heading}`;
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
});
