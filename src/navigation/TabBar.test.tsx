import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../../test/helpers/renderApp';

test('the app opens on the Home tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
