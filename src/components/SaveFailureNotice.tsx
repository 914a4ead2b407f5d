import type { ReactNode } from 'react';
import { Notice } from './Notice';

/** `subject` names the unsaved data, such as "your note". */
export function SaveFailureNotice({ subject = 'that change' }: { subject?: string }): ReactNode {
  return (
    <Notice
      tone="danger"
      message={`We couldn’t save ${subject}. Free up some storage and try again.`}
    />
  );
}
