import { elementName, searchElements } from '@billetwise/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Row } from '@/components/patterns/row';
import { Sheet } from '@/components/patterns/sheet';
import { SheetList } from '@/components/patterns/sheet-list';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

interface Props {
  label?: string;
  /** The elements that already have a row. */
  listed: readonly string[];
  onAdd: (element: string) => void;
}

export function AddElement({ label = 'Add element', listed, onAdd }: Props): ReactNode {
  const [open, setOpen] = useState(false);

  function pick(element: string): void {
    setOpen(false);
    if (listed.includes(element)) toast(`${element} already has a row`);
    else onAdd(element);
  }

  return (
    <>
      <Button label={label} icon={Plus} onPress={() => setOpen(true)} />
      <Sheet tall open={open} title={label} onClose={() => setOpen(false)}>
        <SheetList
          searchLabel="Symbol or name"
          search={(query) => searchElements(query).filter((element) => query || !listed.includes(element))}
          keyOf={String}
          renderRow={(element) => (
            <Row
              title={element}
              detail={elementName(element)}
              trailing={listed.includes(element) && <Text variant="small">already listed</Text>}
              onPress={() => pick(element)}
            />
          )}
          emptyHint="That is not an element’s symbol or name. Try Mn or manganese."
        />
      </Sheet>
    </>
  );
}
