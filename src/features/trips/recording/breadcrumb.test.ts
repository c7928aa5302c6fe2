import { EMPTY_BREADCRUMB, extendBreadcrumb, getBreadcrumbRoute } from './breadcrumb';
import { countRoutePoints } from '../../../lib/route';

function createZigzag(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 41 + index * 1e-4,
    lon: -71 + 1e-3 * Math.sin(index / 3),
    segmentIndex: 0,
  }));
}

it('stays bounded on a winding track of 50,000 points', () => {
  const { history, tail } = createZigzag(50_000).reduce(extendBreadcrumb, EMPTY_BREADCRUMB);

  expect(countRoutePoints([...history, tail])).toBeLessThanOrEqual(1600);
});

it('keeps the identity of the history while the tail grows', () => {
  const points = createZigzag(150);
  const breadcrumb = points.slice(0, -1).reduce(extendBreadcrumb, EMPTY_BREADCRUMB);

  expect(extendBreadcrumb(breadcrumb, points.at(-1)).history).toBe(breadcrumb.history);
});

it('continues a line across the antimeridian', () => {
  const points = [179.999, -179.999].map((lon) => ({ lat: 52, lon, segmentIndex: 0 }));

  expect(getBreadcrumbRoute(points.reduce(extendBreadcrumb, EMPTY_BREADCRUMB))).toEqual([
    [
      [179.999, 52],
      [180.001, 52],
    ],
  ]);
});
