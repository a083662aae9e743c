import type { ReactElement } from 'react';
import { useServices, useSetting } from '../../../components/hooks/useServices';
import { RadiusSlider } from '../../../components/RadiusSlider';
import { Section } from '../../../components/Section';
import { createSteps, SliderField } from '../../../components/SliderField';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  MIN_SPEED_RANGE_KMH,
  OVER_LIMIT_TOLERANCE_RANGE_KMH,
} from '../../../domain/model/settings';
import { formatSpeed } from '../../../domain/text/units';
import { useColors } from '../../../theme/theme';

const MIN_SPEED_STEPS_KMH = createSteps(MIN_SPEED_RANGE_KMH.min, MIN_SPEED_RANGE_KMH.max, 5);
const TOLERANCE_STEPS_KMH = createSteps(
  OVER_LIMIT_TOLERANCE_RANGE_KMH.min,
  OVER_LIMIT_TOLERANCE_RANGE_KMH.max,
  1,
);

export function AlertSettings(): ReactElement {
  const colors = useColors();
  const { settings } = useServices();
  const units = useSetting('units');
  const formatSpeedValue = (speedKmh: number): string => formatSpeed(speedKmh, units);
  return (
    <>
      <Section
        label="Alerts"
        footnote="Nothing alerts below the minimum speed. New categories start with the default radius; each category has its own radius and sound."
      >
        <SliderField
          label="Minimum speed"
          value={useSetting('minSpeedKmh')}
          steps={MIN_SPEED_STEPS_KMH}
          formatValue={formatSpeedValue}
          onChange={(minSpeedKmh) => settings.setState({ minSpeedKmh })}
        />
        <RadiusSlider
          label="Default radius"
          value={useSetting('defaultRadiusM')}
          onChange={(defaultRadiusM) => settings.setState({ defaultRadiusM })}
        />
        <SwitchRow
          icon="battery-heart-variant"
          iconColor={colors.success}
          title="Battery saver"
          subtitle="Uses GPS less while no point is near"
          isOn={useSetting('batterySaver')}
          onChange={(batterySaver) => settings.setState({ batterySaver })}
        />
      </Section>
      <Section
        label="Speed limits"
        footnote="During an alert, your speed turns red when it is over the point’s limit by more than the tolerance."
      >
        <SwitchRow
          icon="speedometer"
          iconColor={colors.danger}
          title="Tone when too fast"
          isOn={useSetting('overLimitTone')}
          onChange={(overLimitTone) => settings.setState({ overLimitTone })}
        />
        <SliderField
          label="Tolerance"
          value={useSetting('overLimitToleranceKmh')}
          steps={TOLERANCE_STEPS_KMH}
          formatValue={formatSpeedValue}
          onChange={(overLimitToleranceKmh) => settings.setState({ overLimitToleranceKmh })}
        />
      </Section>
    </>
  );
}
