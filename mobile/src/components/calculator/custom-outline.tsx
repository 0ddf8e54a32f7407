import {
  calculatorModel,
  customContours,
  pointListText,
  POINTS_FIELD,
  setContours,
  setPointList,
  SHAPES,
  type Contours,
} from '@billetwise/core';
import { useCallback, useState, type ReactNode } from 'react';
import { OutlineEditor } from '@/components/outline/outline-editor';
import { Field } from '@/components/patterns/field';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/ui/button';
import { Choices } from '@/components/ui/choices';
import { useIndexedField } from '@/components/worksheet/field-index';
import { useWatch, useWorksheet } from '@/hooks/use-worksheet';

const WAYS = [
  { value: 'list', label: 'List points' },
  { value: 'draw', label: 'Draw' },
];

function PointList(): ReactNode {
  const sheet = useWorksheet(calculatorModel);
  const [text, problem, unit] = useWatch(
    sheet,
    ({ inputs, outcome }) => [pointListText(inputs), outcome.problems[POINTS_FIELD], inputs.unit] as const,
  );
  return (
    <Field
      ref={useIndexedField(POINTS_FIELD, 'Points')}
      mono
      multiline
      label="Points"
      autoCapitalize="none"
      keyboardType="numbers-and-punctuation"
      placeholder={'0, 0\n40, 0\n40, 10\n0, 25'}
      hint={`One x, y to a line, in ${unit}, or paste two columns from a spreadsheet. The word “hole” on a line starts a hole.`}
      value={text}
      error={problem}
      onChangeText={(typed) => sheet.update((inputs) => setPointList(inputs, typed))}
    />
  );
}

function Drawing(): ReactNode {
  const sheet = useWorksheet(calculatorModel);
  const contours = useWatch(sheet, ({ inputs }) => customContours(inputs));
  const unit = useWatch(sheet, ({ inputs }) => inputs.unit);
  const draw = useCallback((drawn: Contours) => sheet.update((inputs) => setContours(inputs, drawn)), [sheet]);
  // Drawing would replace the list, so one that cannot be read is mended first.
  if (typeof contours === 'string')
    return <Notice tone="error" text={`${contours}. Correct the list to draw on it.`} />;
  return <OutlineEditor contours={contours} unit={unit} onChange={draw} />;
}

function ListOrDrawing(): ReactNode {
  const sheet = useWorksheet(calculatorModel);
  const [way, setWay] = useState(sheet.getState().inputs.outline ? 'draw' : 'list');
  const misshapen = useWatch(
    sheet,
    ({ inputs, outcome }) => POINTS_FIELD in outcome.problems && typeof customContours(inputs) !== 'string',
  );
  return (
    <>
      <Choices label="Outline" options={WAYS} value={way} onChange={setWay} />
      {way === 'list' ? <PointList /> : <Drawing />}
      {way === 'list' && misshapen && <Button label="Show the place" variant="ghost" onPress={() => setWay('draw')} />}
    </>
  );
}

/** What a drawn shape has in place of sizes. */
export function CustomOutline(): ReactNode {
  const drawn = useWatch(useWorksheet(calculatorModel), ({ inputs }) => SHAPES[inputs.shape].drawn);
  return drawn ? <ListOrDrawing /> : null;
}
