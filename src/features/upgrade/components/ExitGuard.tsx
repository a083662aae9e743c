import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { useLibrary, useServices, useSetting } from '../../../components/hooks/useServices';
import { formatCount } from '../../../domain/text/format';

/** Place it on the root screen: there, Android's Back asks first while anything is unsaved. */
export function ExitGuard(): ReactElement | null {
  const isFocused = useIsFocused();
  const warning = useExitWarning();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  useBackHandler(isFocused && warning !== undefined && !isDialogOpen, () => setIsDialogOpen(true));

  if (isDialogOpen && warning === undefined) setIsDialogOpen(false);
  if (!isDialogOpen || warning === undefined) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message={warning}
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={() => BackHandler.exitApp()}
      onClose={() => setIsDialogOpen(false)}
    />
  );
}

/** Returns undefined when leaving loses nothing. */
function useExitWarning(): string | undefined {
  const tier = useSetting('tier');
  const pointCount = useLibrary((state) => state.pointCount);
  const problem = useStore(useServices().storage, (state) => state.libraryProblem);

  if (problem === 'writeFailed') {
    return 'Your latest changes could not be saved, and are lost when Roadcue closes.';
  }
  if (pointCount === 0 || (tier === 'full' && !problem)) return undefined;
  const loss = `You will lose ${formatCount(pointCount, 'point')} when Roadcue closes.`;
  return tier === 'free'
    ? `${loss} Export first, or upgrade to save automatically.`
    : `${loss} Export first to keep a copy.`;
}
