import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { findSlider } from '../../test/helpers/formControls';
import { SliderField } from './SliderField';

async function renderSlider(value: number): Promise<jest.Mock> {
  const onChange = jest.fn();
  await render(
    <SliderField
      label="Radius"
      value={value}
      steps={[100, 200, 500]}
      formatValue={(radiusM) => `${radiusM} m`}
      onChange={onChange}
    />,
  );
  return onChange;
}

async function performScreenReaderAction(actionName: string): Promise<void> {
  const field = screen.getByRole('adjustable', { name: 'Radius' });
  await fireEvent(field, 'accessibilityAction', { nativeEvent: { actionName } });
}

test('a screen reader reads the formatted value', async () => {
  await renderSlider(200);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '200 m' });
});

test.each([
  ['increment', 500],
  ['decrement', 100],
])("a screen reader's %s moves one step", async (actionName, expected) => {
  const onChange = await renderSlider(200);
  await performScreenReaderAction(actionName);
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a screen reader cannot step past the last value', async () => {
  const onChange = await renderSlider(500);
  await performScreenReaderAction('increment');
  expect(onChange).not.toHaveBeenCalled();
});

test('a tap whose native events arrive before any render changes the value once', async () => {
  const onChange = await renderSlider(100);
  const handlers = (await findSlider('Radius')).props as Record<string, (event: object) => void>;

  await act(() => {
    for (const eventName of ['SlidingStart', 'ValueChange', 'SlidingComplete']) {
      handlers[`onRNCSlider${eventName}`]?.({ nativeEvent: { value: 2 } });
    }
  });

  expect(onChange.mock.calls).toEqual([[500]]);
});
