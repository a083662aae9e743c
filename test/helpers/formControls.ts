import { fireEvent, screen, within } from '@testing-library/react-native';
import { settleScreen } from './renderApp';

/** Replaces the text of the field with this label in one event, as pasting does. */
export async function setFieldText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleScreen();
}

/** The native control inside the accessible element with this label. */
export async function findSlider(label: string): Promise<ReturnType<typeof screen.getByTestId>> {
  const field = await screen.findByRole('adjustable', { name: label });
  return within(field).getByTestId('slider', { includeHiddenElements: true });
}

/** Starts a gesture on the slider with this label and moves it to its step `stepIndex`. */
export async function dragSlider(label: string, stepIndex: number): Promise<void> {
  await fireEvent(await findSlider(label), 'slidingStart');
  await fireEvent(await findSlider(label), 'valueChange', stepIndex);
}

/** Drags the slider with this label to its step `stepIndex` and releases it. */
export async function setSlider(label: string, stepIndex: number): Promise<void> {
  await dragSlider(label, stepIndex);
  await fireEvent(await findSlider(label), 'slidingComplete', stepIndex);
  await settleScreen();
}
