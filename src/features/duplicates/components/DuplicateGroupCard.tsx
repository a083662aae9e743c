import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { hasDirectionConflict } from '../../../domain/duplicates/buildDuplicateRemoval';
import type { DuplicateGroup } from '../../../domain/duplicates/findDuplicates';
import { computeDistanceM } from '../../../domain/geo/coordinates';
import { formatCount } from '../../../domain/text/format';
import { RADII } from '../../../theme/metrics';
import { GroupMemberRow } from './GroupMemberRow';

/** One group can hold the whole library, and the list virtualises only whole groups. */
const MAX_VISIBLE_DUPLICATES = 5;

export function DuplicateGroupCard({ group }: { readonly group: DuplicateGroup }): ReactElement {
  const { kept, duplicates } = group;
  const hiddenCount = duplicates.length - MAX_VISIBLE_DUPLICATES;
  return (
    <Card style={styles.card}>
      <GroupMemberRow point={kept} />
      {duplicates.slice(0, MAX_VISIBLE_DUPLICATES).map((point, index) => (
        <GroupMemberRow key={index} point={point} distanceM={computeDistanceM(kept, point)} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="secondaryText" style={styles.remark}>
          and {formatCount(hiddenCount, 'more duplicate')}
        </AppText>
      )}
      {hasDirectionConflict(group) && (
        <AppText variant="caption" color="warningText" style={styles.remark}>
          Their directions differ, so the kept point will apply in any direction.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8, paddingVertical: 2, paddingHorizontal: 12, borderRadius: RADII.row },
  remark: { paddingBottom: 10, paddingLeft: 50 },
});
