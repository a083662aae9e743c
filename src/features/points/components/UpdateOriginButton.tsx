import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { isOriginOutdated } from '../../../services/search/pointSearch';
import { MIN_TARGET_SIZE, SHADOWS } from '../../../theme/metrics';

/** A fix never reorders the rows. Once the user has moved away from `origin`, this offers to. */
export function UpdateOriginButton({
  origin,
}: {
  readonly origin?: Coordinates;
}): ReactElement | null {
  const { search } = useServices();
  const isOutdated = useDrive(({ fix }) => isOriginOutdated(origin, fix));
  if (!isOutdated) return null;
  return (
    <ActionButton
      label="Sort from here"
      icon="crosshairs-gps"
      onPress={search.updateOrigin}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    boxShadow: SHADOWS.floating,
  },
});
