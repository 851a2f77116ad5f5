import { getErrorMessage, hasErrorCode } from '../../data/api-error';
import { Notice } from '../../ui/notice';

export function AuthenticationError({ error }: { error: Error }) {
  if (hasErrorCode(error, 'unreachable', 'timeout', 'invalid_response')) {
    return (
      <Notice
        kind="offline"
        title="Can’t reach sign-in"
        text="Check your connection and try again. The Kua calculator works without one."
      />
    );
  }
  return <Notice kind="failed" text={getErrorMessage(error)} />;
}
