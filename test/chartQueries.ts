import { screen, within } from '@testing-library/react-native';

/** The centers of the strain line's points, from left to right, as react-native-svg received them. */
export async function findStrainPoints() {
  const chart = await screen.findByRole('img', { name: /^Strain chart/ });
  // SvgChart has this testID, and mounts after the lazy import resolves.
  await within(chart).findByTestId('component');
  // echarts draws a circle symbol as an arc of radius 1, which `matrix` scales and translates.
  return chart
    .queryAll(({ type, props }) => type === 'RNSVGPath' && props.d.startsWith('M1 0A1 1'))
    .map(({ props: { matrix } }) => ({ x: matrix[4], y: matrix[5] }))
    .sort((first, second) => first.x - second.x);
}
