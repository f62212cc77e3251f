import type { ReactNode } from 'react';
import { BackButton } from '@/components/controls/BackButton';
import { Screen } from '@/components/frame/Screen';
import { ScrollBody } from '@/components/frame/ScrollBody';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/hooks/useTheme';

interface ChoicePageProps {
  readonly title: string;
  readonly hint: string;
  /** The rows, of which one is chosen. */
  readonly children: ReactNode;
}

export function ChoicePage({ title, hint, children }: ChoicePageProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Screen title={title} leading={<BackButton />}>
      <ScrollBody contentContainerStyle={tw`gap-3 pt-4`}>
        <RowGroup role="radiogroup" aria-label={title}>
          {children}
        </RowGroup>
        <Text variant="small" style={tw`px-1`}>
          {hint}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
