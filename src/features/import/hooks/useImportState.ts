import { useStore } from 'zustand';
import { useServices } from '../../../components/hooks/useServices';
import type { ImportState } from '../../../services/import/importState';

export function useImportState<TValue>(selector: (state: ImportState) => TValue): TValue {
  return useStore(useServices().importer, selector);
}
