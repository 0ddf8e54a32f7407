export { BORE_KIND_LABELS, BORE_LABELS, setBoreEntry, type BoreField } from './bore';
export * from './custom-entries';
export * from './die-face';
export * from './drawing/draw';
export * from './drawing/drawing';
export type { DieFace, DimensionMark, SectionPicture } from './picture';
export * from './read-section';
export * from './section-entries';
export * from './shape';
