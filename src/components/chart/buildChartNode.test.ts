import { DIMENSIONS } from '@/domain/checkIn';
import { addDays } from '@/domain/localDate';
import { calculateTrend } from '@/domain/trend';
import { PALETTES } from '@/ui/colors';
import { buildAssessment, buildCheckIn } from '../../../dev/builders';
import { buildChartNode } from './buildChartNode';
import {
  getBucketX,
  getPlotBox,
  getStrainY,
  listAxisLabels,
  listMarkerIndexes,
} from './chartModel';

const CURRENT_DATE = '2027-01-14';
const COLORS = PALETTES.light;
// Before adding a name, read how react-native-svg's iOS and Android sources parse its value.
const SAFE_ATTRIBUTE_PATTERN =
  /^(id|d|x|y|width|height|transform|clip-path|fill|stroke(-width|-dasharray|-linejoin)?|font-(size|family)|text-anchor|dominant-baseline|ecmeta_\w+)$/;

/** `strains` ends on `CURRENT_DATE`, and null skips a date. */
function buildModel(strains, { dayCount = 7, assessments = [], dimensions = [] } = {}) {
  const checkIns = strains.flatMap((strain, index) =>
    strain === null
      ? []
      : buildCheckIn(addDays(CURRENT_DATE, index + 1 - strains.length), { strain }),
  );
  const { buckets } = calculateTrend(checkIns, CURRENT_DATE, dayCount);
  return {
    buckets,
    axisLabels: listAxisLabels(buckets, 3, (localDate) => localDate.slice(5)),
    markerIndexes: listMarkerIndexes(buckets, assessments),
    dimensions,
    width: 324,
    height: 200,
    colors: COLORS,
    fontFamily: 'Figtree',
    fontSize: 13,
  };
}

function flattenNode(node) {
  return [node, ...(node.children ?? []).flatMap(flattenNode)];
}

function listPaths(model) {
  return flattenNode(buildChartNode(model))
    .filter(({ tag }) => tag === 'path')
    .map(({ attrs }) => attrs);
}

function getPosition({ transform }) {
  const [x, y] = transform
    .match(/-?[\d.]+/g)
    .slice(-2)
    .map(Number);
  return { x, y };
}

function listPoints(model) {
  return listPaths(model)
    .filter(({ d }) => d.startsWith('M1 0A1 1'))
    .map(getPosition);
}

function findLine(model, color) {
  return listPaths(model).find(({ stroke, fill }) => stroke === color && fill === 'none');
}

function findText(model, text) {
  return flattenNode(buildChartNode(model)).find((node) => node.text === text);
}

test('breaks the line at a missing day', () => {
  const { d } = findLine(buildModel([30, 40, null, 50, 60]), COLORS.text);

  expect(d.match(/[A-Z]/g)).toEqual(['M', 'L', 'M', 'L']);
});

test.each([7, 30])('draws each isolated point in a %i-day window', (dayCount) => {
  expect(listPoints(buildModel([30, null, 50, null, 70], { dayCount }))).toHaveLength(3);
});

test('draws each point at the position that the touch layer calculates', () => {
  const model = buildModel([20, null, 85], { dayCount: 30 });

  expect(listPoints(model)).toEqual([
    { x: expect.closeTo(getBucketX(model, 27), 1), y: expect.closeTo(getStrainY(model, 20), 1) },
    { x: expect.closeTo(getBucketX(model, 29), 1), y: expect.closeTo(getStrainY(model, 85), 1) },
  ]);
});

test('draws the points of strain 0 and 100 fully inside the plot', () => {
  const maxPointRadius = 6;
  const model = buildModel([0, 100]);
  const { top, height } = getPlotBox(model);

  const [lowest, highest] = listPoints(model);

  expect(lowest.y + maxPointRadius).toBeLessThan(top + height);
  expect(highest.y - maxPointRadius).toBeGreaterThan(top);
});

test('labels the bands, the thresholds and the dates', () => {
  const texts = flattenNode(buildChartNode(buildModel([30, 40], { dayCount: 90 })))
    .filter(({ tag }) => tag === 'text')
    .map(({ text }) => text);

  expect(texts.sort()).toEqual(
    [
      'Steady',
      'Stretched',
      'Running low',
      '0',
      '40',
      '65',
      '100',
      '10-17',
      '12-03',
      '01-14',
    ].sort(),
  );
});

test('moves a band label away from the line', () => {
  const getLabelX = (model) => getPosition(findText(model, 'Stretched').attrs).x;
  const model = buildModel([45, 60, 45, 20, 20, 20, 20]);

  expect(getLabelX(model)).toBeGreaterThan(getBucketX(model, 3));
});

test('draws an assessment marker below the plot, at its date', () => {
  const model = buildModel([30, 40], { assessments: [buildAssessment('2027-01-10')] });

  const { x, y } = getPosition(listPaths(model).find(({ fill }) => fill === COLORS.primary));

  expect(x).toBeCloseTo(getBucketX(model, 2), 1);
  expect(y).toBeGreaterThan(getPlotBox(model).height);
});

test('gives each dimension line its own dash pattern', () => {
  const model = buildModel([30, 40], { dimensions: [...DIMENSIONS] });

  const patterns = DIMENSIONS.map((name) => findLine(model, COLORS[name])['stroke-dasharray']);

  expect(new Set(patterns).size).toBe(DIMENSIONS.length);
});

test('gives each dimension line its own symbol', () => {
  const paths = listPaths(buildModel([30, 40], { dimensions: [...DIMENSIONS] }));

  const symbols = DIMENSIONS.map((name) => paths.find(({ fill }) => fill === COLORS[name]).d);

  expect(new Set(symbols).size).toBe(DIMENSIONS.length);
});

test('sets the font through attributes instead of a style string', () => {
  const { attrs } = findText(buildModel([30, 40]), 'Steady');

  expect(attrs).toMatchObject({ 'font-family': 'Figtree', 'font-size': '13px' });
  expect(attrs).not.toHaveProperty('style');
});

test('emits only attributes that react-native-svg supports or ignores', () => {
  const model = buildModel([30, 40], {
    assessments: [buildAssessment(CURRENT_DATE)],
    dimensions: [...DIMENSIONS],
  });
  // SvgChart reads only the size and the view box of the root.
  const [, ...nodes] = flattenNode(buildChartNode(model));

  const names = new Set(nodes.flatMap(({ attrs }) => Object.keys(attrs)));

  expect([...names].filter((name) => !SAFE_ATTRIBUTE_PATTERN.test(name))).toEqual([]);
});
