// The screens that a browser fetches, as one script, once Home shows.
export { default as AlloyLibrary } from './alloy-library';
export { default as Calculator } from './calculator';
export { default as ChargeMix } from './charge-mix';
export { default as ComponentAnalyzer } from './component-analyzer';
export { default as Foundry } from './foundry';
export { default as GradeCompare } from './grade-compare';
export { default as GradeDetail } from './grade-detail';
export { default as GradeFinder } from './grade-finder';
export { default as MaterialForm } from './material-form';
export { default as MyMaterials } from './my-materials';
export { default as OrderPlan } from './order-plan';
export { default as Quote } from './quote';
export { default as ReadDrawing } from './read-drawing';
export { default as Saved } from './saved';
export { default as Settings } from './settings';
