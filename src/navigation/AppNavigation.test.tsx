import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../../test/helpers/renderApp';

function getStatusBarStyle(): unknown {
  const [stackScreen] = screen.container.queryAll(({ type }) => type === 'RNSScreen');
  return stackScreen?.props.statusBarStyle;
}

test('the status bar has dark icons in the light theme', async () => {
  await renderApp();
  expect(getStatusBarStyle()).toBe('dark');
});

test('the status bar has light icons over the radar, which is always dark', async () => {
  await renderApp();
  await openTab('Radar');
  expect(getStatusBarStyle()).toBe('light');
});
