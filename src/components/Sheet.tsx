import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '@/hooks/useEntrance';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { askToDiscardChanges } from '@/state/askToDiscardChanges';
import { Backdrop } from './Backdrop';
import { DialogOutlet } from './DialogOutlet';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  readonly title: string;
  readonly hint?: string;
  /** While true, closing asks first. */
  readonly hasUnsavedChanges?: boolean;
  readonly onClose: () => void;
  /** Buttons, which stay in view while the body scrolls. */
  readonly footer?: ReactNode;
  readonly children?: ReactNode;
}

/** The app's one bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  hint,
  hasUnsavedChanges,
  onClose,
  footer,
  children,
}: SheetProps): ReactNode {
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const translateY = useEntrance(32, 0);

  async function close(): Promise<void> {
    if (!hasUnsavedChanges || (await askToDiscardChanges())) onClose();
  }

  return (
    <Backdrop label={title} onDismiss={close}>
      <View style={[tw`grow`, { height: top + 24, pointerEvents: 'none' }]} />
      <Animated.View
        style={[
          tw`column shrink rounded-t-sheet border-t border-line bg-page`,
          { paddingBottom: bottom + 16, transform: [{ translateY }] },
        ]}
      >
        <View style={tw`flex-row gap-2 pb-2 pl-4 pr-2 pt-2`}>
          <View style={tw`flex-1 pt-2.5`}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {hint ? <Text variant="small">{hint}</Text> : null}
          </View>
          <IconButton icon="close" shape="bare" label={t('common.close')} onPress={close} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-5 px-4 py-1`}>
          {children}
        </ScrollView>
        {footer && <View style={tw`gap-2 px-4 pt-4`}>{footer}</View>}
      </Animated.View>
      <DialogOutlet isInSheet />
    </Backdrop>
  );
}
