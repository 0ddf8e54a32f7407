import { drawDieFace, drawSection, formatCounted, type DrawingFrame, type SectionPicture } from '@billetwise/core';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Choices } from '@/components/ui/choices';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { colors } from '@/lib/theme';
import { BarView } from './bar/bar-view';
import { DrawingView } from './drawing-view';
import { metalColour } from './metal-colour';

/** Until the panel has been measured. */
const SMALL_PHONE_WIDTH = 326;
const HEIGHT = { least: 196, most: 320, perWidth: 0.6 };

type ViewId = 'bar' | 'flat' | 'die';

const VIEWS: { value: ViewId; label: string }[] = [
  { value: 'bar', label: '3D' },
  { value: 'flat', label: 'Section' },
  { value: 'die', label: 'Die face' },
];

interface ViewProps {
  picture: SectionPicture;
  /** The field whose dimension lights up. */
  litField?: string;
  /** The picture only stands for a section whose sizes are not there yet. */
  faint?: boolean;
}

function FlatView({ picture, frame, litField, faint }: ViewProps & { frame: DrawingFrame }): ReactNode {
  return (
    <View accessible role="img" aria-label={`Section of ${picture.name}`}>
      <DrawingView
        drawing={drawSection(picture, frame)}
        metal={faint ? colors.edge : metalColour(picture)}
        litField={litField}
      />
    </View>
  );
}

function DieView({ picture, frame, litField }: ViewProps & { frame: DrawingFrame }): ReactNode {
  const { die, contours } = picture;
  if (!die) {
    return (
      <Text tone="quiet" className="p-4 text-center">
        Enter the section, the billet diameter and the cavities to see the die face.
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Die face with ${formatCounted(die.cavities.length, 'cavity', 'cavities')}`}
    >
      <DrawingView drawing={drawDieFace(contours, die, frame)} metal={metalColour(picture)} litField={litField} />
      {!die.fits && (
        <Text variant="label" tone="error" className="absolute left-2 top-2">
          Does not fit
        </Text>
      )}
    </View>
  );
}

const ViewChoices = memo(Choices<ViewId>);

/** The 3D bar, the dimensioned section and the die face. `offerDie` lists the die face before there is one. */
export const SectionViews = memo(function SectionViews({
  offerDie,
  ...shown
}: ViewProps & { offerDie?: boolean }): ReactNode {
  const [view, setView] = useState<ViewId | 'flat-instead'>('bar');
  const [width, setWidth] = useState(SMALL_PHONE_WIDTH);
  const height = Math.min(Math.max(Math.round(width * HEIGHT.perWidth), HEIGHT.least), HEIGHT.most);
  const frame = useMemo(() => ({ width, height }), [width, height]);
  const withDie = offerDie || shown.picture.die !== undefined;
  const options = useMemo(() => VIEWS.filter(({ value }) => withDie || value !== 'die'), [withDie]);
  const giveWay = useCallback(() => setView('flat-instead'), []);
  const chosen = view === 'flat-instead' ? 'flat' : view;

  return (
    <Panel flush>
      <View
        className="justify-center overflow-hidden bg-page"
        style={{ height }}
        // A screen under another has no width in a browser, and keeps its picture for the way back.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {chosen === 'bar' && <BarView {...shown} frame={frame} onFail={giveWay} />}
        {chosen === 'flat' && <FlatView {...shown} frame={frame} />}
        {chosen === 'die' && <DieView {...shown} frame={frame} />}
      </View>
      <View className="gap-2 border-t border-hairline p-2">
        {view === 'flat-instead' && <Text variant="small">The 3D view is not available just now.</Text>}
        <ViewChoices label="View" options={options} value={chosen} onChange={setView} />
      </View>
    </Panel>
  );
});
