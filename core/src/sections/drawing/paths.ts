import { ringsOf, type Contours, type Point } from '../../geometry';

/** From millimetres on the section to a place on the page. */
export type ToPage = (point: Point) => Point;

/** Points nearer than this on the page look like one, so a thumbnail of 2,000 points keeps only a few hundred. */
const FINEST_STEP = 0.3;

export function pageNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

export function linePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${pageNumber(x)} ${pageNumber(y)}`).join('L')}`;
}

export function circlePath({ x, y }: Point, radius: number): string {
  const [r, across] = [pageNumber(radius), 2 * pageNumber(radius)];
  return `M${pageNumber(x - radius)} ${pageNumber(y)}a${r} ${r} 0 1 0 ${across} 0a${r} ${r} 0 1 0 ${-across} 0Z`;
}

export function contoursPath(contours: Contours, toPage: ToPage): string {
  const paths = ringsOf(contours).map((ring) => {
    const kept: Point[] = [];
    for (const point of ring) {
      const place = toPage(point);
      const last = kept[kept.length - 1];
      if (!last || Math.abs(place.x - last.x) + Math.abs(place.y - last.y) >= FINEST_STEP) kept.push(place);
    }
    return kept.length > 0 ? `${linePath(kept)}Z` : '';
  });
  return paths.join('');
}
