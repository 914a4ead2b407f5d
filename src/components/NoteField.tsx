import type { ReactNode } from 'react';
import { formatCount } from '../domain/format';
import { MAX_NOTE_LENGTH } from '../domain/ride';
import { TextField, type TextFieldProps } from './TextField';

/** Returns the message for a note that cannot be saved. */
export function getNoteError(text: string): string | undefined {
  const excessLength = text.trim().length - MAX_NOTE_LENGTH;
  return excessLength > 0
    ? `This note is ${formatCount(excessLength, 'character')} too long.`
    : undefined;
}

/** Has no `maxLength`, which would silently cut pasted text. */
export function NoteField(
  props: Pick<TextFieldProps, 'onChangeText' | 'autoFocus'> & { value: string },
): ReactNode {
  return (
    <TextField
      label="Note"
      placeholder="Route, assist level, how you felt"
      multiline
      error={getNoteError(props.value)}
      {...props}
    />
  );
}
