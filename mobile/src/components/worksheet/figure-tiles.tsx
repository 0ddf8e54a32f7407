import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Grid } from '@/components/patterns/grid';
import { Tile } from '@/components/patterns/tile';
import type { Tone } from '@/lib/theme';
import { FigureHint, FigureValue, useFigurePart, useShownIds } from './figure-value';
import { useShowWorking } from './working-sheet';

export interface TileLook {
  icon: LucideIcon;
  tone?: Tone;
  /** The ids of the same result in other units, shown under it. */
  alsoIn?: readonly string[];
}

const FigureTile = memo(function FigureTile({
  id,
  icon,
  tone = 'action',
  alsoIn,
}: TileLook & { id: string }): ReactNode {
  const showWorking = useShowWorking();
  return (
    <Tile label={useFigurePart(id, 'label') ?? ''} icon={icon} tone={tone} onPress={() => showWorking(id)}>
      <FigureValue id={id} variant="figure" />
      <View className="min-h-5 justify-center">
        {alsoIn?.map((other) => (
          <FigureValue key={other} id={other} variant="mono" />
        ))}
        <FigureHint id={id} />
      </View>
    </Tile>
  );
});

/** A tile for each of these figures that has a result, by figure id. */
export function FigureTiles({ tiles }: { tiles: Record<string, TileLook> }): ReactNode {
  const ids = useShownIds(Object.keys(tiles));
  if (ids.length === 0) return null;
  return (
    <Grid least={150} most={ids.length % 3 === 0 ? 3 : 2}>
      {ids.map((id) => (
        <FigureTile key={id} id={id} {...tiles[id]} />
      ))}
    </Grid>
  );
}
