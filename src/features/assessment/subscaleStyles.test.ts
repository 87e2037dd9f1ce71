import { getBandTone } from './subscaleStyles';

test.each([
  ['cs', ['bandRed', 'bandAmber', 'bandGreen']],
  ['bo', ['bandGreen', 'bandAmber', 'bandRed']],
  ['sts', ['bandGreen', 'bandAmber', 'bandRed']],
])('the tones of %s from low to high are %j', (subscale, expectedTones) => {
  const tones = ['low', 'moderate', 'high'].map((band) => getBandTone(subscale, band));

  expect(tones).toEqual(expectedTones);
});
