import { listFiveKCandidates } from '@/core/pace/fiveKCandidates';

function listTimes(runOverrides) {
  const run = {
    start: '2027-01-03T09:00:00-05:00',
    distanceM: 4900,
    durationS: 1470,
    ...runOverrides,
  };
  return listFiveKCandidates([run], '2027-01-11').map((candidate) => candidate.fiveKSeconds);
}

it('scales 4.9 km in 24:30 to 25:00', () => {
  expect(listTimes({})).toEqual([1500]);
});

it('omits a run that scales to under 15:00', () => {
  expect(listTimes({ durationS: 600 })).toEqual([]);
});

it('omits a run that is more than six months old', () => {
  expect(listTimes({ start: '2026-07-10T09:00:00-04:00' })).toEqual([]);
});
