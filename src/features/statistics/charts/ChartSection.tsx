import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { GroupLabel } from '@/components/GroupLabel';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { LabelLink } from '../LabelLink';

interface ChartSectionProps {
  readonly title: string;
  readonly listLabel: string;
  /** All that the chart shows and does, for screen readers and the keyboard. */
  readonly list: ReactNode;
  readonly children: ReactNode;
}

/** A chart in its card, with a list that opens under it. */
export function ChartSection({ title, listLabel, list, children }: ChartSectionProps): ReactNode {
  const { tw } = useTheme();
  const [isListed, setIsListed] = useState(false);
  return (
    <>
      <GroupLabel
        title={title}
        trailing={
          <LabelLink
            label={isListed ? t('chart.hideList') : listLabel}
            aria-expanded={isListed}
            onPress={() => setIsListed(!isListed)}
          />
        }
      />
      <Card style={tw`gap-1 py-3`}>{children}</Card>
      {isListed && <View style={tw`pt-2`}>{list}</View>}
    </>
  );
}
