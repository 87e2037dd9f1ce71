import { buildCheckIn } from '../../dev/builders';
import { listNextSteps } from './nextSteps';

const BEST = { energy: 5, guilt: 1, support: 5, selfCompassion: 5, sittingWeight: 1 };
const RED_GUILT = { energy: 3, guilt: 5, support: 2, selfCompassion: 2, sittingWeight: 4 };

test.each([
  ['no dimension is strained', { guilt: 2 }, null, ['lowStrain']],
  ['one dimension is strained', { support: 3 }, null, ['support']],
  ['a red day has no permission', RED_GUILT, null, ['guilt', 'depleted']],
  ['energy 1 already leads to rest', { energy: 1 }, null, ['energy']],
  ['the permission is pending', RED_GUILT, 'pending', ['guilt']],
  ['the permission was dismissed', RED_GUILT, 'dismissed', ['guilt']],
  ['the permission was accepted', RED_GUILT, 'accepted', ['restAccepted', 'guilt']],
  ['the permission was accepted with energy 1', { energy: 1 }, 'accepted', ['restAccepted']],
])('lists the next steps when %s', (_title, answers, response, expectedReasons) => {
  const checkIn = buildCheckIn('2027-01-14', { ...BEST, ...answers });

  const steps = listNextSteps(checkIn, response && { response }, true);

  expect(steps.map(({ reason }) => reason)).toEqual(expectedReasons);
});
