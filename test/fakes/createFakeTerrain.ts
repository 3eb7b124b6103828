import type { TerrainViewProps } from '@/platform/terrain';

export function createFakeTerrain() {
  const TerrainView = jest.fn<null, [TerrainViewProps]>(() => null);

  function getProps(): TerrainViewProps {
    const props = TerrainView.mock.lastCall?.[0];
    if (!props) throw new Error('TerrainView has not rendered');
    return props;
  }

  return { TerrainView, getProps };
}
