import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { countCodePoints } from '@/core/text';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { recentNotes } from '@/domain/sessions/suggestions';
import { useAllData } from '@/hooks/useDataDuring';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n/strings';
import { Chip } from '../controls/Chip';
import { TextField } from './TextField';

interface NoteFieldProps {
  readonly categoryId: string;
  readonly value: string;
  readonly onChange: (note: string) => void;
  /** What a tap on a suggestion does, if more than filling the field. */
  readonly onPick?: (note: string) => void;
  readonly error?: string;
}

/** A note that takes the keyboard at once, with its category's recent notes under it. */
export function NoteField({
  categoryId,
  value,
  onChange,
  onPick = onChange,
  error,
}: NoteFieldProps): ReactNode {
  const { tw } = useTheme();
  const data = useAllData((all) => all);
  const notes = useMemo(() => (data ? recentNotes(data, categoryId) : []), [data, categoryId]);
  return (
    <View style={tw`gap-2`}>
      <TextField
        label={t('record.note')}
        aside={`${countCodePoints(value.trim())}/${MAX_NOTE_LENGTH}`}
        error={error}
        value={value}
        onChangeText={onChange}
        autoFocus
        multiline
        textAlignVertical="top"
      />
      {notes.length > 0 && (
        <View role="group" aria-label={t('note.recent')} style={tw`flex-row flex-wrap gap-2`}>
          {notes.map((note) => (
            <Chip key={note} label={note} onPress={() => onPick(note)} />
          ))}
        </View>
      )}
    </View>
  );
}
