import type { Box } from '../raster/box';
import type { Reading } from './recognise';

/** A line of text on the page: a size with its signs and unit, or a note. */
export interface Word extends Reading {
  box: Box;
  /** Clockwise from level: -90 reads from the bottom up. */
  angleDeg: number;
  /** Of its digits. */
  heightPx: number;
  /** Its glyphs stand free of every line, and the reading has a character for each. */
  isWhole: boolean;
  /** A second reading of the same place. */
  rival?: string;
}
