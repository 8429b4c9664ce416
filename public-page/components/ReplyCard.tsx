import { useRef, useState } from 'react';

import type { RsvpAnswer } from '@/domain/fields';
import { MAX_RSVP_COUNT } from '@/domain/limits';
import type { PublicMatch, ReplyCounts, VisitorReply } from '@/domain/publicApi';

import type { MatchStore } from '../matchStore';
import { readVisitor } from '../visitorStorage';
import { Notice } from './Notice';
import { ReplyForm } from './ReplyForm';
import { StatusSummary } from './StatusSummary';

const ANSWER_TITLES: Record<RsvpAnswer, string> = {
  in: 'You’re in',
  maybe: 'You’re a maybe',
  out: 'You’re out',
};

function CountList({ counts }: { counts: ReplyCounts }) {
  return (
    <ul className="counts" aria-label="Replies so far">
      {Object.entries(counts).map(([answer, count]) => (
        <li key={answer}>
          <strong>{count}</strong> {answer}
        </li>
      ))}
    </ul>
  );
}

export function ReplyCard({ match, matchStore }: { match: PublicMatch; matchStore: MatchStore }) {
  const { reply, replyCounts } = match;
  const [isEditing, setIsEditing] = useState(false);
  const cardRef = useRef<HTMLElement>(null);
  const { lastReply } = readVisitor();
  const isFull = replyCounts.in + replyCounts.maybe + replyCounts.out >= MAX_RSVP_COUNT;

  /** The focused button is about to be unmounted, so focus moves to the card. */
  function switchView(showsForm: boolean) {
    setIsEditing(showsForm);
    cardRef.current?.focus();
  }

  async function sendReply(values: VisitorReply) {
    const failureReason = await matchStore.sendReply(values);
    if (!failureReason) switchView(false);
    return failureReason;
  }

  function renderContent() {
    if (!reply && isFull) {
      return (
        <StatusSummary
          icon="locked"
          title="Replies are full"
          message={`This match has its ${MAX_RSVP_COUNT} replies. Message the organiser if you want to play.`}
        />
      );
    }
    if (reply && !isEditing) {
      return (
        <>
          <StatusSummary
            icon={reply.answer}
            title={
              <>
                {ANSWER_TITLES[reply.answer]}, <bdi>{reply.displayName}</bdi>
              </>
            }
            message="The organiser has your reply."
          />
          <CountList counts={replyCounts} />
          <button type="button" className="button button-tinted" onClick={() => switchView(true)}>
            Change reply
          </button>
        </>
      );
    }
    return (
      <>
        <h2 className="heading">Are you playing?</h2>
        {!reply && lastReply?.slug === matchStore.slug && (
          <Notice tone="warning">The organiser removed your reply. You can send a new one.</Notice>
        )}
        <ReplyForm
          defaultValues={reply ?? { displayName: lastReply?.displayName ?? '' }}
          onSend={sendReply}
          onCancel={reply ? () => switchView(false) : undefined}
        />
      </>
    );
  }

  return (
    <section
      ref={cardRef}
      className="card stack"
      aria-label="Your reply"
      aria-live="polite"
      tabIndex={-1}
    >
      {renderContent()}
    </section>
  );
}
