import type { Circle } from '../geometry';
import type { EntryReader } from '../numbers';
import type { Fact } from '../tools';
import type { SectionPicture } from './picture';
import type { BoreKind, SectionEntries, ShapeId } from './section-entries';

export interface ShapeField<Name extends string = string> {
  name: Name;
  label: string;
  /** May be empty or 0, as a radius may. */
  optional?: boolean;
}

export interface Bore {
  kind: BoreKind;
  innerMm: number;
  wallMm: number;
}

/** A section whose sizes are all there and agree. */
export interface Section {
  /** "Hex 17 mm". */
  name: string;
  /** Its outer sizes in mm, by field. */
  dims: Record<string, number>;
  bore?: Bore;
  areaMm2: number;
  circumscribingCircle: Circle;
  picture: SectionPicture;
  /** The area's formula in words, then with these sizes in it. */
  areaWorking(): string[];
  /** Its inputs, for a summary. */
  facts(): Fact[];
}

export interface Shape {
  id: ShapeId;
  label: string;
  fields: readonly ShapeField[];
  /** Empty for a shape that cannot be hollow. */
  bores: readonly BoreKind[];
  /** What "Hollow" means here, where it is not a tube. */
  hollowHint?: string;
  /** Given by an outline, not by sizes. */
  drawn?: boolean;
  /** A typical one, with names in place of sizes: its icon, and the guide to its fields while they are empty. */
  sample: SectionPicture;
  read(entries: SectionEntries, reader: EntryReader): Section | undefined;
}
