/**
 * `header` shows the header and the footer, `content` everything, `full` the maximum height.
 * A number up to 1 is a fraction of the container's height; above 1, a height in points.
 */
export type SnapPoint = 'header' | 'content' | 'full' | number;

interface SheetLayout {
  containerHeight: number;
  maxHeight: number;
  /** The handle and the footer, which are visible at every snap point. */
  fixedHeight: number;
  headerHeight: number;
  bodyHeight: number;
}

function resolveSnapPoint(snapPoint: SnapPoint, layout: SheetLayout): number {
  switch (snapPoint) {
    case 'header':
      return layout.fixedHeight + layout.headerHeight;
    case 'content':
      return layout.fixedHeight + layout.headerHeight + layout.bodyHeight;
    case 'full':
      return layout.maxHeight;
    default:
      return snapPoint <= 1 ? Math.round(snapPoint * layout.containerHeight) : snapPoint;
  }
}

/**
 * Returns one height per snap point, strictly increasing: the sheet derives its index from its
 * height, so two equal heights, as before the first layout, would move it to the lower index.
 */
export function computeSnapHeights(
  snapPoints: readonly SnapPoint[],
  layout: SheetLayout,
): number[] {
  return snapPoints
    .map((snapPoint) => Math.min(resolveSnapPoint(snapPoint, layout), layout.maxHeight))
    .sort((first, second) => first - second)
    .reduce<number[]>(
      (heights, height) => [...heights, Math.max(height, (heights.at(-1) ?? 0) + 1)],
      [],
    );
}
