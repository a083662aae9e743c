import { useMemo } from 'react';
import { useForm, type FieldErrors, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useSetting } from '../../../components/hooks/useServices';
import {
  createPointFormValues,
  parsePointForm,
  type PointFormValues,
} from '../../../domain/forms/pointForm';
import type { Point, PointChanges } from '../../../domain/model/point';

/** The form of `point`. A valid submission yields only the fields that the user has changed. */
export function usePointForm(point: Point): UseFormReturn<PointFormValues, unknown, PointChanges> {
  const units = useSetting('units');
  const values = useMemo(() => createPointFormValues(point, units), [point, units]);

  const resolver: Resolver<PointFormValues, unknown, PointChanges> = (formValues) => {
    const { changes, errors } = parsePointForm(formValues, point, units);
    const messages = Object.entries(errors);
    if (messages.length === 0) return { values: changes, errors: {} };
    const fieldErrors: FieldErrors<PointFormValues> = Object.fromEntries(
      messages.map(([field, message]) => [field, { type: 'validate', message }]),
    );
    return { values: {}, errors: fieldErrors };
  };

  // When the point changes elsewhere, untouched fields follow it and typed text stays.
  return useForm({ values, resolver, mode: 'onTouched', resetOptions: { keepDirtyValues: true } });
}
