.field > label {
  display: block;
  margin-bottom: var(--space-xs);
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.field > input {
  width: 100%;
  min-height: 48px;
  padding: 0 var(--space-md);
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-chip);
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
}

.field > input:focus {
  outline-offset: -1px;
}

.field > input[aria-invalid='true'] {
  border-color: var(--danger-text);
  outline-color: var(--danger-text);
}

.field-error:not(:empty) {
  margin-top: var(--space-xs);
  color: var(--danger-text);
  font-size: 0.8125rem;
}

.answers,
.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4rem, 1fr));
  gap: var(--space-sm);
}

.answer {
  position: relative;
}

.answer input {
  position: absolute;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.answer span {
  display: grid;
  place-items: center;
  gap: 2px;
  height: 100%;
  padding: 10px 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-chip);
  font-weight: 700;
}

.answer input:active + span {
  transform: scale(0.97);
}

.answer input:focus-visible + span {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

.answer input:checked + span {
  border-color: transparent;
  background: var(--success);
  color: var(--on-fill);
}

.answer[data-answer='maybe'] input:checked + span {
  background: var(--caution);
  color: var(--on-accent);
}

.answer[data-answer='out'] input:checked + span {
  background: var(--danger);
}

.answer input:checked + span .icon {
  stroke-width: 2.6;
}

@media (forced-colors: active) {
  .answer input:checked + span {
    border-width: 4px;
  }
}

.counts li {
  padding: var(--space-sm);
  border-radius: var(--radius-chip);
  background: var(--surface-muted);
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
  text-transform: capitalize;
}

.counts strong {
  display: block;
  color: var(--text);
  font: 700 1.4375rem/1.2 var(--font-condensed);
}
