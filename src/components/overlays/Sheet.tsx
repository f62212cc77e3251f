import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create, useStore } from 'zustand';
import { askToDiscardChanges } from '@/flows/askToDiscardChanges';
import { useEntrance } from '@/hooks/motion/useEntrance';
import { useHasSlidIn } from '@/hooks/motion/useHasSlidIn';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { dropQuestion, questionStore } from '@/state/questionStore';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { Backdrop } from './Backdrop';
import { Dialog } from './Dialog';
import { SheetBody } from './SheetBody';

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

export const useOpenSheetCount = create(() => 0);

function OpenSheet({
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
  const isTyping = useIsTyping();
  // A question takes the sheet's place in its modal. iOS can freeze if two modals close together.
  const { question } = useStore(questionStore);

  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);

  async function close(): Promise<void> {
    if (!hasUnsavedChanges || (await askToDiscardChanges())) onClose();
  }

  return (
    <Backdrop label={question?.title ?? title} onDismiss={question ? dropQuestion : close}>
      {question ? (
        <Dialog {...question} />
      ) : (
        <View pointerEvents="none" style={[tw`grow`, { height: top + 24 }]} />
      )}
      <Animated.View
        style={[
          tw`column shrink rounded-t-sheet border-t border-line bg-page`,
          { paddingBottom: (isTyping ? 0 : bottom) + 16, transform: [{ translateY }] },
          question && tw`hidden`,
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
        <SheetBody>{children}</SheetBody>
        {footer && <View style={tw`gap-2 px-4 pt-4`}>{footer}</View>}
      </Animated.View>
    </Backdrop>
  );
}

/** The app's one bottom sheet. It is open while it is mounted and no other screen covers its own. */
export function Sheet(props: SheetProps): ReactNode {
  const hasSlidIn = useHasSlidIn();
  return useIsFocused() && hasSlidIn && <OpenSheet {...props} />;
}
