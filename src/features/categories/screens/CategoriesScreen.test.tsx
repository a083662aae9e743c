import { screen } from '@testing-library/react-native';
import { addCategory, addPoints } from '../../../../dev/sampleData/addPoints';
import { dragSlider, setFieldText, setSlider } from '../../../../test/helpers/formControls';
import { openTab, pressControl, renderApp } from '../../../../test/helpers/renderApp';
import type { TestContext } from '../../../../test/helpers/startServices';
import { UNCATEGORISED, type Category } from '../../../domain/model/category';

interface OpenedCategories extends TestContext {
  /** "Cameras" as it is now; it holds two points. */
  readonly getCategory: () => Category;
}

async function openCategories(otherNames: readonly string[] = []): Promise<OpenedCategories> {
  let categoryId = '';
  const context = await renderApp({
    prepare({ services }) {
      categoryId = addCategory(services, 'Cameras').id;
      addPoints(services, [{ categoryId }, { categoryId }]);
      for (const name of otherNames) addCategory(services, name);
    },
  });
  await openTab('Settings');
  await pressControl(/^Categories/);
  return { ...context, getCategory: () => context.services.library.getCategory(categoryId) };
}

async function openEditor(otherNames: readonly string[] = []): Promise<OpenedCategories> {
  const context = await openCategories(otherNames);
  await pressControl('Cameras, 2 points');
  return context;
}

describe('the list', () => {
  test("switches a category's alerts off", async () => {
    const { getCategory } = await openCategories();

    await pressControl('Alerts for Cameras', 'switch');

    expect(getCategory().enabled).toBe(false);
    expect(screen.getByText('Alerts off')).toBeOnTheScreen();
  });

  test('opens a new category in the editor', async () => {
    await openCategories();

    await pressControl('New category');
    await setFieldText('Category name', ' Red lights ');
    await pressControl('Create');

    expect(screen.getByRole('heading', { name: 'Red lights' })).toBeOnTheScreen();
  });

  test('finds one of 200 categories, ignoring accents', async () => {
    await openCategories([...Array.from({ length: 197 }, (_, index) => `List ${index}`), 'Zürich']);

    await setFieldText('Find a category', 'zurich');

    expect(screen.getAllByRole('button', { name: /, \d+ points$/ })).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Zürich, 0 points' })).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('stores every alert setting', async () => {
    const { getCategory } = await openEditor();

    await setSlider('Radius', 15);
    await setSlider('Strength', 4);
    await setSlider('Earlier at speed', 3);
    await setSlider('Playback speed', 7);
    await pressControl('Distance', 'radio');
    const switchNames = [
      'Match direction',
      'Loop until passed',
      'Spoken alerts',
      'Vibrate',
      'Mute',
    ];
    for (const name of [...switchNames, 'Alerts on']) await pressControl(name, 'switch');

    expect(getCategory()).toMatchObject({
      radiusM: 800,
      strength: 5,
      warningTimeS: 20,
      speed: 1.2,
      mode: 'distance',
      matchDirection: true,
      loop: true,
      speak: true,
      vibrate: false,
      mute: true,
      enabled: false,
    });
  });

  test('shows the warning time during a gesture, before anything is stored', async () => {
    const { getCategory } = await openEditor();
    expect(screen.getByLabelText(/^Motorway: 14 seconds/)).toBeOnTheScreen();

    await dragSlider('Earlier at speed', 3);

    expect(screen.getByLabelText(/^Motorway: 20 seconds.*720 m at 130 km\/h/)).toBeOnTheScreen();
    expect(getCategory().warningTimeS).toBe(0);
  });

  test('stores the colour and the icon', async () => {
    const { getCategory } = await openEditor();

    await pressControl('Colour and icon');
    await pressControl('Teal', 'radio');
    await pressControl('School', 'radio');

    expect(getCategory()).toMatchObject({ color: '#06B6D4', icon: 'school' });
  });

  test('plays a sound as it is chosen', async () => {
    const { standIns, getCategory } = await openEditor();

    await pressControl('Sound, Double chime');
    await pressControl('Sonar', 'radio');

    expect(getCategory().soundId).toBe('sonar');
    expect(standIns.soundPlayer.getCurrentRequest()?.soundId).toBe('sonar');
  });

  test('stops a preview on leaving', async () => {
    const { standIns } = await openEditor();
    await pressControl('Preview');
    expect(standIns.soundPlayer.getCurrentRequest()?.soundId).toBe('double-chime');

    await pressControl('Back');

    expect(standIns.soundPlayer.getCurrentRequest()).toBeUndefined();
  });

  test('renames the category', async () => {
    const { getCategory } = await openEditor();

    await pressControl('Name, Cameras');
    await setFieldText('Category name', 'Speed cameras');
    await pressControl('Rename');

    expect(getCategory().name).toBe('Speed cameras');
  });

  test('refuses a name that another category has', async () => {
    await openEditor(['Red lights']);

    await pressControl('Name, Cameras');
    await setFieldText('Category name', 'RED LIGHTS');
    await pressControl('Rename');

    expect(screen.getByText('You already have a category called “Red lights”.')).toBeOnTheScreen();
  });

  test('undoes and redoes a setting', async () => {
    const { getCategory } = await openEditor();
    await pressControl('Mute', 'switch');

    await pressControl('Undo category edit');
    expect(screen.getByRole('switch', { name: 'Mute' })).not.toBeChecked();
    await pressControl('Redo category edit');

    expect(getCategory().mute).toBe(true);
  });

  test('adds no undo entry for the value that is already set', async () => {
    const { services } = await openEditor();

    await pressControl('Smart', 'radio');

    expect(services.library.getState().undoStack).toEqual([]);
  });

  test('moves the points of a deleted category to Uncategorised, undoably', async () => {
    const { services } = await openEditor();

    await pressControl('Delete category');
    expect(screen.getByText(/Its 2 points will move to Uncategorised/)).toBeOnTheScreen();
    await pressControl('Delete');
    expect(services.library.getCategoryPointCount(UNCATEGORISED.id)).toBe(2);
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Cameras, 2 points' })).toBeOnTheScreen();
  });

  test('offers no rename or delete for Uncategorised', async () => {
    await openCategories();

    await pressControl('Uncategorised, 0 points');

    expect(screen.getByText(/cannot be renamed or deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Name,|Delete category)/ })).toBeNull();
  });

  test('opens Export with this category as the scope', async () => {
    await openEditor();

    await pressControl('Export this category');

    expect(screen.getByRole('radio', { name: 'One category' })).toBeChecked();
  });

  test('explains a category whose creation was undone', async () => {
    await openCategories();
    await pressControl('New category');
    await setFieldText('Category name', 'Red lights');
    await pressControl('Create');

    await pressControl('Undo new category');

    expect(screen.getByText('This category no longer exists')).toBeOnTheScreen();
  });
});
