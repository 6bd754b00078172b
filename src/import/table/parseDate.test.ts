import { parseDate } from './parseDate';

test.each([
  '2026-04-03',
  '2026/4/3',
  '20260403',
  '2026年4月3日',
  '2026-04-03T23:30:00-08:00',
  '2026-04-03 00:00:00',
  '3 Apr 2026',
  '03-APR-26',
  'Friday, April 3rd, 2026',
  'Apr 3, 2026 at 9:41 AM',
  '3 de abril de 2026',
  '3 апреля 2026 г.',
  '1775217600',
  '46115',
  '２０２６－０４－０３',
])('reads %s the same under both orders', cell => {
  expect(parseDate(cell)).toEqual({
    dayFirst: '2026-04-03',
    monthFirst: '2026-04-03',
  });
});

test.each([
  ['03/04/2026', '2026-04-03', '2026-03-04'],
  ['25.11.2026', '2026-11-25', null],
  ['11/24/08', null, '2008-11-24'],
  ['12/27/81', null, '1981-12-27'],
  ['29/02/2028', '2028-02-29', null],
])(
  'reads %s as %s day first and %s month first',
  (cell, dayFirst, monthFirst) => {
    expect(parseDate(cell)).toEqual({ dayFirst, monthFirst });
  },
);

test.each([
  '30/02/2027',
  '2100-02-29',
  '2026-13-01',
  'April 2026',
  'before 3 May 2026',
  '2026',
])('finds no date in %s', cell => {
  expect(parseDate(cell)).toEqual({ dayFirst: null, monthFirst: null });
});
