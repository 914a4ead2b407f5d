import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';

export function UpdateFailedNotice(): ReactNode {
  return (
    <Notice
      tone="danger"
      message="We couldn’t save that change. Free up some storage on your phone and try again."
    />
  );
}
