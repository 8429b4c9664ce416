.status-summary {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.status-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary-text);
}

.status-icon .icon {
  width: 58%;
  height: 58%;
}

.status-icon-large {
  width: 80px;
  height: 80px;
  margin: 0 auto;
}

.status-icon[data-icon='in'] {
  background: var(--success-tint);
  color: var(--success-text);
}

.status-icon[data-icon='maybe'],
.notice[data-tone='warning'] {
  background: var(--warning-tint);
  color: var(--warning);
}

.status-icon[data-icon='out'],
.notice[data-tone='danger'] {
  background: var(--danger-tint);
  color: var(--danger-text);
}

.notice {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: 10px var(--space-md);
  border-radius: var(--radius-chip);
  font-size: 0.8125rem;
}

.failure {
  position: relative;
  max-width: 440px;
  margin: -64px auto 0;
  padding: 0 var(--space-lg);
  text-align: center;
}

.failure .card {
  gap: var(--space-xl);
  padding: var(--space-xxxl) var(--space-xl);
}

.failure .muted {
  margin-top: var(--space-xs);
}

.skeleton {
  border-radius: var(--radius-chip);
  background: var(--surface-muted);
}

.header .skeleton {
  margin-inline: auto;
  background: var(--on-fill-tint);
}

.skeleton-date {
  width: 180px;
  height: 36px;
}

.skeleton-score {
  width: 136px;
  height: 72px;
  margin-top: var(--space-xl);
}

.skeleton-pitch {
  aspect-ratio: 358 / 244;
  border-radius: var(--radius-card);
  background: var(--border);
}

.skeleton-heading {
  width: 55%;
  height: 28px;
}

.skeleton-control {
  height: 60px;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
