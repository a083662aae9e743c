import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { useDistanceText } from '../../../components/hooks/useDistanceText';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import type { Axis } from '../../../domain/forms/parseCoordinates';
import type { PointFormValues } from '../../../domain/forms/pointForm';
import type { Point } from '../../../domain/model/point';
import { useColors } from '../../../theme/theme';
import { splitCoordinatePair } from '../splitCoordinatePair';
import { FormTextField } from './FormTextField';

/** The numeric keypad has a minus sign on Android and none on iOS. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function PositionSection({ point }: { readonly point: Point }): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const distanceText = useDistanceText(point);

  function showOnMap(): void {
    const params = { fitPointIds: [point.id] };
    navigation.navigate('Tabs', { screen: 'Map', params });
  }

  return (
    <Section label="Position" footnote="Paste a position copied from a map to fill both fields.">
      <CoordinateField axis="lat" label="Latitude" />
      <CoordinateField axis="lon" label="Longitude" />
      <Row
        title="Show on map"
        value={distanceText && `${distanceText} away`}
        icon="map-outline"
        iconColor={colors.warning}
        onPress={showOnMap}
      />
    </Section>
  );
}

interface CoordinateFieldProps {
  readonly axis: Axis;
  readonly label: string;
}

function CoordinateField({ axis, label }: CoordinateFieldProps): ReactElement {
  const form = useFormContext<PointFormValues>();
  const renderedText = useWatch<PointFormValues, Axis>({ name: axis });

  function handleTextChange(text: string): void {
    // A pair that is being typed is split on blur, because its longitude is not yet complete.
    const isKeystroke = Math.abs(text.length - renderedText.length) === 1;
    if (!isKeystroke) splitCoordinatePair(form, axis);
  }

  return (
    <FormTextField
      name={axis}
      label={label}
      keyboardType={SIGNED_KEYBOARD}
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={handleTextChange}
      onBlur={() => splitCoordinatePair(form, axis)}
    />
  );
}
