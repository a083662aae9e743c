import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { SkeletonRows } from './SkeletonRows';

/** The content of a `StackScreen` while the library loads. */
export function LoadingPoints(): ReactElement {
  return (
    <>
      <AppText variant="rowTitle">Loading your points…</AppText>
      <SkeletonRows label="Loading your points" />
    </>
  );
}
