import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Button } from '@/components/controls/Button';
import { GroupLabel } from '@/components/GroupLabel';
import { useTheme } from '@/hooks/useTheme';

const ROWS_PER_PRESS = 30;

/** The first few of what can be thousands of items. `showMore` is there while some are hidden. */
export function useFirstFew<Item>(
  items: readonly Item[],
  atFirst: number,
): [shown: readonly Item[], showMore?: () => void] {
  const [count, setCount] = useState(atFirst);
  const shown = useMemo(() => items.slice(0, count), [items, count]);
  return items.length > count ? [shown, () => setCount(count + ROWS_PER_PRESS)] : [shown];
}

interface GrowingListProps {
  readonly title: string;
  readonly trailing?: ReactNode;
  readonly moreLabel: string;
  readonly onMore?: () => void;
  readonly children: readonly ReactElement[];
}

export function GrowingList({
  title,
  trailing,
  moreLabel,
  onMore,
  children,
}: GrowingListProps): ReactNode {
  const { tw } = useTheme();
  const divided = tw`border-t border-line`;
  return (
    <>
      <GroupLabel title={title} trailing={trailing} />
      <Card style={tw`p-0`}>
        <View role="list" aria-label={title}>
          {children.map((row, index) => (
            <View key={row.key} role="listitem" style={index > 0 && divided}>
              {row}
            </View>
          ))}
        </View>
        {onMore && (
          <View style={divided}>
            <Button kind="link" isCompact label={moreLabel} onPress={onMore} />
          </View>
        )}
      </Card>
    </>
  );
}
