import { finish, stage } from './job';

function* halves() {
  yield 0.5;
  yield 1;
  return 'done';
}

test('finish returns what the job returns', () => {
  expect(finish(halves())).toBe('done');
});

test('a stage reports its progress as a part of the whole', () => {
  expect([...stage(halves(), 0.5, 1)]).toEqual([0.75, 1]);
});
