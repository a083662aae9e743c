import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useServices } from '../../../components/hooks/useServices';
import type { Category } from '../../../domain/model/category';

/** Returns a function that previews an alert. The next preview, or leaving the screen, stops it. */
export function useAlertPreview(): (category: Category) => void {
  const { driving } = useServices();
  const stopPreviewRef = useRef<() => void>(undefined);

  const stopPreview = useCallback(() => {
    stopPreviewRef.current?.();
    stopPreviewRef.current = undefined;
  }, []);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  return (category) => {
    stopPreview();
    stopPreviewRef.current = driving.previewAlert(category);
  };
}
