import type { ReactElement } from 'react';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { Notice } from '../../../components/Notice';

/** Says why background mode failed to start or stopped by itself. */
export function BackgroundStopNotice(): ReactElement | null {
  const { driving } = useServices();
  const message = useDrive((state) => state.backgroundStopMessage);
  if (message === undefined) return null;
  return (
    <Notice
      tone="danger"
      icon="bell-off"
      title="Background alerts are off"
      message={message}
      actions={[{ label: 'Dismiss', onPress: driving.dismissBackgroundStopMessage }]}
    />
  );
}
