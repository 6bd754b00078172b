import { settingsSchema } from './settings';

test('an unknown preference reads as its default', () => {
  expect(settingsSchema.parse({ sortOrder: 'price' }).sortOrder).toBe('name');
});

test('an unknown lock setting does not read as off', () => {
  expect(settingsSchema.safeParse({ lockEnabled: 'always' }).success).toBe(
    false,
  );
});
