import { kgPerMetre, sectionFigures } from '../extrusion';
import { EntryReader, parseDensity } from '../numbers';
import { readSection, SECTION_SIZE_FIELDS, type Section, type SectionPicture } from '../sections';
import { figureText, type Outcome, type Summary, type ToolModel } from '../tools';
import { densityText, productName } from '../tools/facts';
import { crossChecks, type CrossCheck } from './cross-check';
import { blankDrawingInputs, drawingInputsSchema, tracingOf, type DrawingInputs } from './inputs';
import type { Tracing } from './tracing';

export const VERIFY_READING = 'Verify the outline and sizes against the drawing before you use them.';

interface DrawingOutcome extends Outcome {
  section?: Section;
  density?: number;
  picture?: SectionPicture;
  tracing?: Tracing;
  crossChecks: CrossCheck[];
}

function evaluate(inputs: DrawingInputs): DrawingOutcome {
  const reader = new EntryReader(inputs);
  const drawn = inputs.shape === 'custom';
  if (drawn && !inputs.outline?.length) reader.needed.push('Outline');
  if (drawn && inputs.unscaled) reader.needed.push('One known size');
  const section = reader.needed.length > 0 ? undefined : readSection(inputs, reader);
  const density = reader.number('density', parseDensity, { need: 'Density' });
  return {
    section,
    density,
    picture: section && { ...section.picture, metal: inputs.material.family },
    tracing: tracingOf(inputs, section),
    crossChecks: section
      ? crossChecks(inputs.reading, section.areaMm2, density && kgPerMetre(section.areaMm2, density))
      : [],
    problems: reader.problems,
    needed: reader.needed,
    warnings: [],
    figures: section ? sectionFigures(section, density, inputs.unit) : [],
  };
}

function summarise({ material, reading }: DrawingInputs, outcome: DrawingOutcome): Summary | undefined {
  const { section, density, figures, picture } = outcome;
  if (!section || density === undefined) return undefined;
  const doubts = outcome.crossChecks.filter(({ agrees }) => !agrees);
  return {
    subject: productName(section, material),
    headline: figureText(figures[0]),
    inputs: [
      ...section.facts(),
      { label: 'Material', text: material.name },
      { label: 'Density', text: densityText(density) },
      ...outcome.crossChecks.map(({ label, printed }) => ({ label: `${label} on the drawing`, text: printed })),
    ],
    results: figures,
    warnings: [
      ...(reading ? [`Read from an image. ${VERIFY_READING}`] : []),
      ...doubts.map(({ printed, verdict }) => `The drawing says ${printed}. ${verdict}`),
    ],
    picture,
  };
}

export const drawingModel: ToolModel<DrawingInputs, DrawingOutcome> = {
  type: 'drawing',
  formatVersion: 1,
  schema: drawingInputsSchema,
  sizeFields: SECTION_SIZE_FIELDS,
  blank: blankDrawingInputs,
  evaluate,
  summarise,
  material: ({ material }) => material,
};
