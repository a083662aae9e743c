import type { ReactElement } from 'react';
import { useDrive, useServices, useSetting } from '../../../components/hooks/useServices';
import { OptionSheet } from '../../../components/OptionSheet';
import type { Settings } from '../../../domain/model/settings';

export function SortSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { search, settings } = useServices();
  const sortOrder = useSetting('listSortOrder');
  const hasFix = useDrive((state) => state.fix !== undefined);
  const distanceSubtitle = hasFix ? 'Nearest first' : 'In the order added until there is a GPS fix';
  return (
    <OptionSheet<Settings['listSortOrder']>
      title="Sort by"
      options={[
        {
          value: 'distance',
          icon: 'map-marker-distance',
          title: 'Distance',
          subtitle: distanceSubtitle,
        },
        { value: 'name', icon: 'sort-alphabetical-ascending', title: 'Name', subtitle: 'A to Z' },
      ]}
      selectedValue={sortOrder}
      onSelect={(listSortOrder) => {
        search.updateOrigin();
        settings.setState({ listSortOrder });
      }}
      onClose={onClose}
    />
  );
}
