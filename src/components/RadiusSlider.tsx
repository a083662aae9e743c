import type { ReactElement } from 'react';
import { RADIUS_RANGE_M } from '../domain/model/category';
import { formatDistance } from '../domain/text/units';
import { useSetting } from './hooks/useServices';
import { createSteps, SliderField } from './SliderField';

/** Finer at short radii, where most cameras are set. */
const RADIUS_STEPS_M = [
  ...createSteps(RADIUS_RANGE_M.min, 1000, 50),
  ...createSteps(1100, 2000, 100),
  ...createSteps(2500, RADIUS_RANGE_M.max, 500),
];

interface RadiusSliderProps {
  readonly label: string;
  readonly value: number;
  readonly onChange: (radiusM: number) => void;
  readonly onPreview?: (radiusM: number) => void;
}

export function RadiusSlider(props: RadiusSliderProps): ReactElement {
  const units = useSetting('units');
  return (
    <SliderField
      {...props}
      steps={RADIUS_STEPS_M}
      formatValue={(radiusM) => formatDistance(radiusM, units)}
    />
  );
}
