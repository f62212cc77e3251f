import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CloseButton } from '@/components/controls/CloseButton';
import { CategoryField } from '@/components/fields/CategoryField';
import { TextField } from '@/components/fields/TextField';
import { WallTimeField } from '@/components/fields/WallTimeField';
import { Screen } from '@/components/frame/Screen';
import { countCodePoints } from '@/core/text';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { useCalmMotion } from '@/hooks/motion/useCalmMotion';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { LeaveGuard } from './LeaveGuard';
import { OverlapChoices } from './OverlapChoices';
import type { RecordFormState } from './useRecordForm';

interface RecordFormProps {
  readonly title: string;
  readonly form: RecordFormState;
  /** Buttons, which stay in view while the fields scroll. */
  readonly footer: ReactNode;
  /** Shown above the fields. */
  readonly children: ReactNode;
}

/** A record's four fields, as a screen. */
export function RecordForm({ title, form, footer, children }: RecordFormProps): ReactNode {
  const { tw } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isTyping = useIsTyping();
  const animated = !useCalmMotion();
  const body = useRef<ScrollView>(null);
  const timesTop = useRef(0);
  const { category, start, finish, note, problem } = form.draft;
  const overlapAt = problem?.code === 'overlap' && problem.field;

  // The note comes last, so the end of the form shows it above the keyboard, or its error.
  useEffect(() => {
    if (problem && problem.field !== 'note')
      body.current?.scrollTo({ y: timesTop.current, animated });
    else if (problem || isTyping) body.current?.scrollToEnd({ animated });
  }, [problem, isTyping, animated]);

  // A replaced note is added back from the top of the form, where its field is out of view.
  const changedNote = form.draft.changes.note;
  useEffect(() => {
    if (changedNote) body.current?.scrollToEnd({ animated });
  }, [changedNote, animated]);

  function placeTimes({ nativeEvent }: LayoutChangeEvent): void {
    timesTop.current = nativeEvent.layout.y;
    // The ways out make the form longer, so only now can it scroll far enough.
    if (overlapAt) body.current?.scrollTo({ y: timesTop.current, animated });
  }

  return (
    <Screen title={title} actions={<CloseButton />}>
      {form.draft.hasChanges && <LeaveGuard isDone={form.isDone} />}
      <ScrollView
        ref={body}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-5 px-4 py-3`}
      >
        {children}
        <CategoryField categoryId={category.value} onChange={category.onChange} />
        <View style={tw`gap-5`} onLayout={placeTimes}>
          <WallTimeField label={t('record.start')} {...start} />
          {overlapAt === 'start' && <OverlapChoices form={form} />}
          <WallTimeField label={t('record.finish')} {...finish} />
          {overlapAt === 'finish' && <OverlapChoices form={form} />}
        </View>
        <TextField
          label={t('record.note')}
          aside={`${countCodePoints(note.value.trim())}/${MAX_NOTE_LENGTH}`}
          error={note.error}
          value={note.value}
          onChangeText={note.onChange}
          multiline
          textAlignVertical="top"
          style={tw`min-h-22`}
        />
      </ScrollView>
      <View style={[tw`px-4 pt-2`, { paddingBottom: isTyping ? 8 : bottom + 16 }]}>{footer}</View>
    </Screen>
  );
}
