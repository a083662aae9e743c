import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface LeaveGuard {
  /** True while a navigation waits for the user's answer. */
  readonly isConfirming: boolean;
  readonly confirmLeave: () => void;
  readonly cancelLeave: () => void;
  /** Goes back without asking when `commit` returns true. Later calls do nothing. */
  readonly commitAndLeave: (commit: () => boolean) => void;
}

/** Blocks Back, the swipe gesture and any other removal of the screen while it has unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const hasCommittedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (hasCommittedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    isConfirming: pendingAction !== undefined,
    confirmLeave() {
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(undefined),
    commitAndLeave(commit) {
      if (hasCommittedRef.current || !commit()) return;
      hasCommittedRef.current = true;
      navigation.goBack();
    },
  };
}
