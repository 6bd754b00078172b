import { logger } from './logger';

test('writes the entry as one line of JSON', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  logger.logError({ operation: 'save', errorCode: 'diskFull' });

  expect(consoleError).toHaveBeenCalledWith(
    '{"operation":"save","errorCode":"diskFull"}',
  );
});
