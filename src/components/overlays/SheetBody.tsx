import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';

const ROOM_FOR_LABEL = 32;

/** The part of a sheet that scrolls. The keyboard shrinks it, so it brings the field into view. */
export function SheetBody({ children }: { readonly children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isTyping = useIsTyping();

  function showField(): void {
    if (!isTyping || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - ROOM_FOR_LABEL }),
    );
  }
  useEffect(showField, [isTyping]);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={showField}>
      <View ref={content} collapsable={false} style={tw`gap-5 px-4 py-1`}>
        {children}
      </View>
    </ScrollView>
  );
}
