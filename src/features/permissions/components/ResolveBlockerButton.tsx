import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { useServices } from '../../../components/hooks/useServices';
import type { PermissionBlocker } from '../../../domain/model/permissions';
import { BLOCKER_TEXTS } from '../blockerTexts';

/** Shows the system prompt for `blocker`, or opens Settings when no prompt can resolve it. */
export function ResolveBlockerButton({
  blocker,
}: {
  readonly blocker: PermissionBlocker;
}): ReactElement {
  const { driving, adapters } = useServices();
  const { permissionKind } = BLOCKER_TEXTS[blocker];
  if (permissionKind) {
    // App Review rejects a label such as "Allow" before a system prompt.
    return (
      <ActionButton
        label="Continue"
        onPress={() => void driving.requestPermission(permissionKind)}
      />
    );
  }
  const page = blocker === 'locationServicesOff' ? 'locationServices' : 'app';
  return (
    <ActionButton
      label="Open Settings"
      icon="cog"
      onPress={() => void adapters.permissions.openSettings(page)}
    />
  );
}
