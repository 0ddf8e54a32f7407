import type { Entries, Summary, ToolLink, ToolModel } from '@billetwise/core';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Row } from '@/components/patterns/row';
import { SheetList } from '@/components/patterns/sheet-list';
import { Icon } from '@/components/ui/icon';
import { readSaved } from '@/lib/saved/read-saved';
import { searchSaved } from '@/lib/saved/search-saved';
import type { SavedCalculation } from '@/lib/store';
import { useDrafts } from '@/providers/drafts';
import { useCalculations } from '@/providers/records';
import { linkToDraft, linkToSaved, summaryOf } from './links';

interface Props<I extends Entries> {
  model: ToolModel<I>;
  noun: string;
  isLinked: boolean;
  onPick: (link: ToolLink<I> | undefined) => void;
  onNew: () => void;
}

interface Option {
  key: string;
  title: string;
  icon: LucideIcon;
  /** Worked out only for the rows in view. */
  detail?: () => string | undefined;
  pick: () => void;
}

function brief(summary: Summary | undefined): string | undefined {
  return summary && `${summary.subject} · ${summary.headline}`;
}

/** The calculation in progress, a new one, and the saved ones of one tool. */
export function LinkPicker<I extends Entries>({ model, noun, isLinked, onPick, onNew }: Props<I>): ReactNode {
  const draft = linkToDraft(useDrafts(), model);
  const inProgress = brief(summaryOf(model, draft));
  const saved = useCalculations().filter(({ type }) => type === model.type);

  const first: Option[] = [{ key: 'new', title: `New ${noun}`, icon: Plus, pick: onNew }];
  if (inProgress)
    first.unshift({
      key: 'draft',
      title: 'In progress',
      icon: PencilLine,
      detail: () => inProgress,
      pick: () => onPick(draft),
    });
  if (isLinked) first.push({ key: 'none', title: `No ${noun}`, icon: Unlink, pick: () => onPick(undefined) });

  const savedOption = (calculation: SavedCalculation): Option => ({
    key: calculation.id,
    title: calculation.name,
    icon: Bookmark,
    detail: () => {
      const reading = readSaved(calculation);
      return reading.ok ? brief(reading.summary) : reading.reason;
    },
    pick: () => {
      const link = linkToSaved(model, calculation);
      if (link) onPick(link);
    },
  });

  return (
    <SheetList
      searchLabel={`Search saved ${noun}s`}
      search={(query) => [...(query ? [] : first), ...searchSaved(saved, query).map(savedOption)]}
      keyOf={({ key }) => key}
      renderRow={({ title, detail, icon, pick }) => (
        <Row title={title} detail={detail?.()} leading={<Icon icon={icon} tone="quiet" />} onPress={pick} />
      )}
      emptyHint="Try a part of its name, or its material."
    />
  );
}
