import { fireEvent, screen } from '@testing-library/react-native';
import { buildCategory, buildLicense, readLibrary } from '../support/builders';
import { flushPromises, renderApp } from '../support/renderApp';
import {
  listRowNames,
  openDestination,
  pressButton,
  pressChip,
} from '../support/screenActions';

const design = buildCategory({ name: 'Design', sortIndex: 0 });
const audio = buildCategory({ name: 'Audio', sortIndex: 1 });

async function renderCategories(library = { categories: [design, audio] }) {
  const rendered = await renderApp(library);
  await openDestination(rendered.user, 'Categories');
  return rendered;
}

async function readCategories(services) {
  const { category } = await readLibrary(services);
  return category.sort((left, right) => left.sortIndex - right.sortIndex);
}

test('a new category is stored last', async () => {
  const { services, user } = await renderCategories();

  await pressButton(user, 'Add category');
  await user.paste(screen.getByLabelText('Category name'), ' Fonts ');
  await pressButton(user, 'Save');

  const names = (await readCategories(services)).map(({ name }) => name);
  expect(names).toEqual(['Design', 'Audio', 'Fonts']);
});

test('a name that differs only in case is refused', async () => {
  const { user } = await renderCategories();

  await pressButton(user, 'Add category');
  await user.paste(screen.getByLabelText('Category name'), 'design');
  await pressButton(user, 'Save');

  expect(
    screen.getByText('You already have a category with this name.'),
  ).toBeOnTheScreen();
});

test('editing stores the new name and color', async () => {
  const { services, user } = await renderCategories();

  await pressButton(user, 'Design, 0 licenses');
  await user.paste(screen.getByLabelText('Category name'), 'Graphics');
  await user.press(screen.getByRole('radio', { name: 'Pink' }));
  await pressButton(user, 'Save');

  expect((await readCategories(services))[0]).toEqual({
    ...design,
    name: 'Graphics',
    colorHex: '#EC4899',
  });
});

test('a category moves without dragging', async () => {
  const { services } = await renderCategories();

  fireEvent(
    screen.getByRole('button', { name: 'Reorder Design' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveDown' } },
  );
  await flushPromises();

  const names = (await readCategories(services)).map(({ name }) => name);
  expect(names).toEqual(['Audio', 'Design']);
});

test('deleting a category leaves its licenses uncategorized', async () => {
  const { user } = await renderCategories({
    categories: [design],
    licenses: [buildLicense({ categoryId: design.id })],
  });

  await pressButton(user, 'Delete Design');
  await pressButton(user, 'Delete');
  await pressButton(user, 'Back');
  await pressChip(user, 'Uncategorized');

  expect(listRowNames()).toEqual(['Photo Editor']);
});
