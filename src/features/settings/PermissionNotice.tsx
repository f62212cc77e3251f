import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/Notice';
import { bestEffort } from '@/core/bestEffort';
import { toIso } from '@/core/time';
import { useApp } from '@/hooks/useApp';
import { useThisMinute } from '@/hooks/useClock';
import { useData } from '@/hooks/useData';
import { useAllData } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { askForReminderPermission } from '@/state/actions/permissionActions';

/** Says so while the system keeps reminders from being heard, and leads to what changes that. */
export function PermissionNotice(): ReactNode {
  const { tw } = useTheme();
  const app = useApp();
  const permission = useStore(app.reminderPermission);
  const hasAnswered = useStore(app.hints, (hints) => hints.hasAnsweredPrompt);
  const isSilent = useData(({ settings }) => settings.soundId === 'silent');
  const now = toIso(useThisMinute());
  const hasPlanToRing = useAllData(
    ({ plan, settings }) => settings.remindOfPlan && (plan.all.at(-1)?.start ?? '') > now,
  );

  const isRefused = permission === 'blocked' || (permission === 'askable' && hasAnswered);
  const isMuted = permission === 'muted' && !isSilent;
  const isUnasked = permission === 'askable' && !hasAnswered && hasPlanToRing;
  if (!isRefused && !isMuted && !isUnasked) return null;

  const refusal = isSilent ? 'permission.blockedAndSilent' : 'permission.blocked';
  const action =
    permission === 'askable'
      ? { label: t('permission.allow'), run: () => askForReminderPermission(app) }
      : {
          label: t('permission.open'),
          run: () => bestEffort(app.services.reminders.openSystemSettings),
        };
  return (
    <View style={tw`pb-2`}>
      {isUnasked ? (
        <Notice tone="action" text={t('permission.forPlan')} action={action} />
      ) : (
        <Notice tone="caution" text={t(isMuted ? 'permission.muted' : refusal)} action={action} />
      )}
    </View>
  );
}
