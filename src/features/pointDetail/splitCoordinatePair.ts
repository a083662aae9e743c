import type { UseFormReturn } from 'react-hook-form';
import { parseCoordinatePair, type Axis } from '../../domain/forms/parseCoordinates';
import { formatCoordinateFields, type PointFormValues } from '../../domain/forms/pointForm';

/** When the field `axis` holds a "lat, lon" pair, moves its two values into their own fields. */
export function splitCoordinatePair(
  form: Pick<UseFormReturn<PointFormValues>, 'getValues' | 'setValue'>,
  axis: Axis,
): void {
  const pair = parseCoordinatePair(form.getValues(axis));
  if (!pair) return;
  const { lat, lon } = formatCoordinateFields(pair);
  const options = { shouldDirty: true, shouldTouch: true, shouldValidate: true };
  form.setValue('lat', lat, options);
  form.setValue('lon', lon, options);
}
