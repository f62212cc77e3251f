import { setItems, type Action } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { dotted } from '@/i18n/strings';
import type { OfferQuickActions, QuickAction } from '@/services/quickActions';

/** The id is the link, which plugins/withQuickActionLinks.ts opens. Android has no subtitle. */
const itemFor = ({ name, slot, length, link }: QuickAction): Action =>
  Platform.OS === 'ios'
    ? { id: link, title: name, subtitle: length.spoken, icon: `symbol:${slot}.circle.fill` }
    : { id: link, title: dotted(name, length.shown), icon: 'ic_launcher' };

export const offerQuickActions: OfferQuickActions = (actions) => setItems(actions.map(itemFor));
