import { listStations } from './stations';

test('a station is busy again once a later match is live on it', () => {
  const matches = [
    { status: 'done', station: '1' },
    { status: 'live', station: '1' },
  ];

  expect(listStations(matches)).toEqual({ busyStations: ['1'], freeStations: [] });
});

test('free stations are listed once, in numeric order', () => {
  const matches = ['10', '2', null, '2'].map((station) => ({ status: 'done', station }));

  expect(listStations(matches).freeStations).toEqual(['2', '10']);
});
