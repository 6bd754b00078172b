import { createCoalescedRunner } from './createCoalescedRunner';

test('does not start a run while another is in progress', () => {
  const task = jest.fn(() => new Promise(() => undefined));
  const requestRun = createCoalescedRunner(task);

  requestRun();
  requestRun();

  expect(task).toHaveBeenCalledTimes(1);
});

test('runs once more for all the requests made during a run', async () => {
  const task = jest.fn(async () => undefined);
  const requestRun = createCoalescedRunner(task);

  await Promise.all([requestRun(), requestRun(), requestRun(), requestRun()]);

  expect(task).toHaveBeenCalledTimes(2);
});
