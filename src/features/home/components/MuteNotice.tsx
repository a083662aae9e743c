import type { ReactElement } from 'react';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { Notice } from '../../../components/Notice';

export function MuteNotice(): ReactElement | null {
  const { driving } = useServices();
  if (!useDrive((state) => state.isMuted)) return null;
  return (
    <Notice
      tone="warning"
      icon="volume-off"
      title="Alerts are muted"
      actions={[{ label: 'Unmute', onPress: () => driving.setMuted(false) }]}
    />
  );
}
