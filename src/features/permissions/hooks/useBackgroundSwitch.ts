import { useNavigation } from '@react-navigation/native';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import { findBackgroundBlocker } from '../../../domain/model/permissions';
import type { DriveState } from '../../../store/driveStore';

interface BackgroundSwitch {
  readonly status: DriveState['backgroundStatus'];
  /** Opens the explainer instead of starting, the first time and when a permission is missing. */
  readonly toggle: () => void;
}

export function useBackgroundSwitch(): BackgroundSwitch {
  const navigation = useNavigation();
  const { drive, driving, settings } = useServices();
  const status = useDrive((state) => state.backgroundStatus);

  function toggle(): void {
    const { permissions } = drive.getState();
    const isPermitted = permissions !== undefined && !findBackgroundBlocker(permissions);
    if (status !== 'off') void driving.stopBackgroundMode();
    else if (isPermitted && settings.getState().hasSeenBackgroundExplainer)
      void driving.startBackgroundMode();
    else navigation.navigate('BackgroundSetup');
  }

  return { status, toggle };
}
