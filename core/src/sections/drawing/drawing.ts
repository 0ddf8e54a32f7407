/** The size of the picture, in pixels or any other unit of the page. In a drawing, y points down. */
export interface DrawingFrame {
  width: number;
  height: number;
}

/** The layout leaves room for labels of this size in a monospaced face. */
export const DRAWING_FONT_SIZE = 12;

export interface DrawnMark {
  field: string;
  /** An SVG path to stroke: the extension lines and the dimension line, or the leader. */
  lines: string;
  /** An SVG path to fill. */
  arrowheads: string;
  /** `x` is the middle of the text, and `y` its baseline. */
  label: { x: number; y: number; width: number; text: string };
}

export interface DrawnPart {
  /** A `misfit` is metal that does not fit its die. A `centre-line` is stroked, the rest are filled even-odd. */
  role: 'die' | 'centre-line' | 'metal' | 'misfit';
  path: string;
  /** An SVG transform. */
  transform?: string;
}

/** Ready for any SVG renderer, which adds only the colours. Parts go from back to front, and marks over them. */
export interface SectionDrawing extends DrawingFrame {
  parts: DrawnPart[];
  marks: DrawnMark[];
}
