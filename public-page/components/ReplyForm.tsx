import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { rsvpAnswerSchema } from '@/domain/fields';
import { visitorReplySchema, type VisitorReply } from '@/domain/publicApi';
import { ANSWER_LABELS } from '@/domain/replies';

import type { FailureReason } from '../api';
import { useIsOnline } from '../useIsOnline';
import { Icon } from './Icon';
import { Notice } from './Notice';

const FAILURE_MESSAGES: Partial<Record<FailureReason, string>> = {
  offline: 'Your reply wasn’t sent. Check your connection and try again.',
  matchFull: 'Your reply wasn’t sent because replies are full.',
  repliesClosed: 'Your reply wasn’t sent because replies have closed.',
};
const DEFAULT_FAILURE_MESSAGE =
  'Your reply wasn’t sent. Something went wrong on our side, so try again.';

interface ReplyFormProps {
  defaultValues: Partial<VisitorReply>;
  /** Resolves with the reason of a failure, or null on success. */
  onSend(reply: VisitorReply): Promise<FailureReason | null>;
  onCancel?(): void;
}

export function ReplyForm({ defaultValues, onSend, onCancel }: ReplyFormProps) {
  const isOnline = useIsOnline();
  const { register, handleSubmit, setError, formState } = useForm<VisitorReply>({
    resolver: zodResolver(visitorReplySchema),
    defaultValues,
  });
  const { errors, isSubmitting } = formState;

  async function submitReply(reply: VisitorReply) {
    const reason = await onSend(reply);
    if (reason) setError('root', { message: FAILURE_MESSAGES[reason] ?? DEFAULT_FAILURE_MESSAGE });
  }

  return (
    <form className="stack" noValidate onSubmit={handleSubmit(submitReply)}>
      <div className="field">
        <label htmlFor="name">Your name</label>
        <input
          id="name"
          dir="auto"
          autoComplete="name"
          autoCapitalize="words"
          spellCheck={false}
          aria-invalid={!!errors.displayName}
          aria-describedby="name-error"
          {...register('displayName')}
        />
        <p id="name-error" className="field-error">
          {errors.displayName?.message}
        </p>
      </div>
      <div className="field">
        <div
          className="answers"
          role="radiogroup"
          aria-label="Your answer"
          aria-describedby="answer-error"
        >
          {rsvpAnswerSchema.options.map((answer) => (
            <label key={answer} className="answer" data-answer={answer}>
              <input type="radio" value={answer} {...register('answer')} />
              <span>
                <Icon name={answer} />
                {ANSWER_LABELS[answer]}
              </span>
            </label>
          ))}
        </div>
        <p id="answer-error" className="field-error">
          {errors.answer && 'Choose In, Maybe or Out.'}
        </p>
      </div>
      {errors.root?.message && <Notice tone="danger">{errors.root.message}</Notice>}
      {!errors.root && !isOnline && (
        <Notice tone="warning" icon="offline">
          You’re offline. Reconnect to send your reply.
        </Notice>
      )}
      <button className="button" disabled={isSubmitting}>
        {isSubmitting ? 'Sending…' : 'Send reply'}
      </button>
      {onCancel && (
        <button type="button" className="button button-plain" onClick={onCancel}>
          Cancel
        </button>
      )}
    </form>
  );
}
