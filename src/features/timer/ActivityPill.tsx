import type { ReactNode } from 'react';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { SlotBadge } from '@/components/SlotBadge';
import { Text } from '@/components/text/Text';
import type { RunningSession } from '@/domain/rows';
import { useCategoryLook } from '@/hooks/useData';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { CorrectionSheet } from './CorrectionSheet';
import { useSessionSheet } from './useSessionSheet';

/** Names the activity, and leads to correcting it or its start. */
export function ActivityPill({ session }: { readonly session: RunningSession }): ReactNode {
  const { tw } = useTheme();
  const { name, slot } = useCategoryLook(session.categoryId);
  const { open, sheet } = useSessionSheet((props) => <CorrectionSheet {...props} />);
  return (
    <>
      <Touchable
        aria-label={t('correction.open', { name })}
        haptic="tick"
        onPress={open}
        style={tw`outlined min-h-11 max-w-full shrink flex-row items-center gap-2 rounded-full px-3`}
      >
        <SlotBadge slot={slot} />
        <Text weight="semibold" numberOfLines={1} style={tw`shrink`}>
          {name}
        </Text>
        <Icon name="chevron-down" size={16} color="soft" />
      </Touchable>
      {sheet}
    </>
  );
}
