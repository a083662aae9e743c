import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressTrack } from '../../../components/ProgressTrack';
import type { PointList } from '../../../services/search/pointList';
import { PAGE_PADDING, RADII } from '../../../theme/metrics';

/** A thin track in the gap under the query bar, so that showing it moves nothing. */
export function ListProgress({ pointList }: { readonly pointList: PointList }): ReactElement {
  const progress = useStore(pointList, (state) => state.progress);
  return (
    <View style={styles.gap}>
      {progress !== undefined && <ProgressTrack label="Updating the list" progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: {
    height: 6,
    justifyContent: 'center',
    marginHorizontal: PAGE_PADDING + RADII.control,
    transform: [{ scaleY: 0.3 }],
  },
});
