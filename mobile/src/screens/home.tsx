import type { ReactNode } from 'react';
import { Grid } from '@/components/patterns/grid';
import { Page } from '@/components/patterns/page';
import { ScrollBody } from '@/components/patterns/scroll-body';
import { Tile } from '@/components/patterns/tile';
import { RecentWork } from '@/components/saved/recent-work';
import { Text } from '@/components/ui/text';
import { useTools } from '@/hooks/use-tools';
import { go } from '@/lib/navigation';

export default function HomeScreen(): ReactNode {
  const tiles = useTools().filter((tool) => tool.hint);
  return (
    <Page title="Home">
      <ScrollBody broad>
        <Grid least={150} most={4}>
          {tiles.map(({ id, title, icon, group, hint }) => (
            <Tile key={id} titled label={title} icon={icon} tone={group?.tone ?? 'action'} onPress={() => go(id)}>
              <Text variant="small">{hint}</Text>
            </Tile>
          ))}
        </Grid>
        <RecentWork />
      </ScrollBody>
    </Page>
  );
}
