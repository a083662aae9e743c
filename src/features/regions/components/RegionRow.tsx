import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';
import type { RegionMatch } from '../hooks/useRegionSearch';

interface RegionRowProps extends RegionMatch {
  readonly onPress: () => void;
}

export function RegionRow({ region, pointCount, onPress }: RegionRowProps): ReactElement {
  const colors = useColors();
  const { name, country } = region;
  const isCountry = country === undefined;
  const countText = pointCount === undefined ? 'Counting…' : formatCount(pointCount, 'point');
  return (
    <Touchable
      label={`${isCountry ? name : `${name}, ${country}`}, ${countText}`}
      onPress={onPress}
    >
      <Row
        title={name}
        subtitle={country}
        icon={isCountry ? 'earth' : 'map-marker-radius'}
        iconColor={isCountry ? colors.accent : colors.violet}
        trailing={
          <AppText
            variant={pointCount ? 'button' : 'caption'}
            color={pointCount ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={1.3}
          >
            {countText}
          </AppText>
        }
      />
    </Touchable>
  );
}
