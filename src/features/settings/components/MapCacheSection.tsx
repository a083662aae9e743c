import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useServices } from '../../../components/hooks/useServices';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { formatByteSize } from '../../../domain/text/format';
import { useColors } from '../../../theme/theme';

type CacheSize = number | 'loading' | 'unknown';

export function MapCacheSection(): ReactElement {
  const colors = useColors();
  const { tiles, snackbar } = useServices();
  const [size, setSize] = useState<CacheSize>('loading');
  const [isConfirming, setIsConfirming] = useState(false);

  const loadSize = useCallback(() => {
    tiles.getCacheSizeBytes().then(setSize, () => setSize('unknown'));
  }, [tiles]);
  useFocusEffect(loadSize);

  function clearCache(): void {
    tiles
      .clearCache()
      .then(loadSize, () =>
        snackbar.show({ text: 'The saved map could not be cleared. Try again.' }),
      );
  }

  return (
    <Section
      label="Map"
      footnote="Areas that you have looked at are kept for when you are offline."
    >
      <Row
        icon="map"
        iconColor={colors.warning}
        title="Saved map"
        subtitle={describeSize(size)}
        trailing={
          <ActionButton
            label="Clear"
            variant="text"
            isDisabled={size === 0 || size === 'loading'}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear the saved map?"
          message="The map stays grey offline until you have viewed an area online again. Your points are not affected."
          confirmLabel="Clear map"
          onConfirm={clearCache}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

function describeSize(size: CacheSize): string {
  if (size === 'loading') return 'Checking…';
  if (size === 'unknown') return 'Size unknown';
  return size === 0 ? 'Nothing saved' : formatByteSize(size);
}
