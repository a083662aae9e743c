import { useDrive } from '../../../components/hooks/useServices';
import { findLocationBlocker, type PermissionBlocker } from '../../../domain/model/permissions';

export function useLocationBlocker(): PermissionBlocker | undefined {
  return useDrive(({ permissions }) => permissions && findLocationBlocker(permissions));
}
