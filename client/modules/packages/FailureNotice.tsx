import type { UpdateFailure } from '@shunlu/engine/updates/failure';
import { Notice } from '@/components/ui/Notice';
import { FAILURE_ICONS, useFailureText } from './useFailureText';

interface FailureNoticeProps {
  failure: UpdateFailure;
}

export function FailureNotice({ failure }: FailureNoticeProps) {
  const failureText = useFailureText();
  return (
    <Notice icon={FAILURE_ICONS[failure.reason]} tone="warningText" text={failureText(failure)} />
  );
}
