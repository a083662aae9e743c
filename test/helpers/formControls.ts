import { fireEvent, screen } from '@testing-library/react-native';
import { settleScreen } from './renderApp';

/** Replaces the text of the field with this label in one event, as pasting does. */
export async function setFieldText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleScreen();
}

/** Starts a gesture on the slider with this label and moves it to its step `stepIndex`. */
export async function dragSlider(label: string, stepIndex: number): Promise<void> {
  await fireEvent(await screen.findByLabelText(label), 'slidingStart');
  await fireEvent(screen.getByLabelText(label), 'valueChange', stepIndex);
}

/** Drags the slider with this label to its step `stepIndex` and releases it. */
export async function setSlider(label: string, stepIndex: number): Promise<void> {
  await dragSlider(label, stepIndex);
  await fireEvent(screen.getByLabelText(label), 'slidingComplete', stepIndex);
  await settleScreen();
}
