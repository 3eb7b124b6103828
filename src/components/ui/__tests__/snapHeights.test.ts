import { computeSnapHeights } from '../snapHeights';

const LAYOUT = {
  containerHeight: 800,
  maxHeight: 700,
  fixedHeight: 100,
  headerHeight: 80,
  bodyHeight: 200,
};

it.each([
  ['header', 180],
  ['content', 380],
  ['full', 700],
  [0.5, 400],
  [260, 260],
] as const)('resolves the snap point %s to %d', (snapPoint, expectedHeight) => {
  expect(computeSnapHeights([snapPoint], LAYOUT)).toEqual([expectedHeight]);
});

it('limits tall content to maxHeight', () => {
  expect(computeSnapHeights(['content'], { ...LAYOUT, bodyHeight: 2000 })).toEqual([700]);
});

it('keeps heights in ascending order when a header outgrows the next snap point', () => {
  expect(computeSnapHeights(['header', 0.5], { ...LAYOUT, headerHeight: 350 })).toEqual([400, 450]);
});

it('separates equal heights before the body is measured', () => {
  expect(computeSnapHeights(['header', 'content'], { ...LAYOUT, bodyHeight: 0 })).toEqual([
    180, 181,
  ]);
});
