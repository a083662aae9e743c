import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../../../components/hooks/useServices';

/** While the screen is focused, keeps the display on and the fixes at one a second. */
export function useDrivingDisplay(): void {
  const { driving, adapters } = useServices();
  useFocusEffect(driving.requestFastSampling);
  useFocusEffect(adapters.lifecycle.keepScreenAwake);
}
