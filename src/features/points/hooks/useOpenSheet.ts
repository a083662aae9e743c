import { useState } from 'react';
import { Keyboard } from 'react-native';

interface OpenSheet<TName> {
  readonly sheetName?: TName;
  /** Also hides the keyboard, which would cover the sheet. */
  readonly openSheet: (name: TName) => void;
  readonly closeSheet: () => void;
}

/** Tracks which one of a component's sheets is open. */
export function useOpenSheet<TName extends string>(): OpenSheet<TName> {
  const [sheetName, setSheetName] = useState<TName>();
  function openSheet(name: TName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }
  return { sheetName, openSheet, closeSheet: () => setSheetName(undefined) };
}
