.header {
  position: relative;
  overflow: hidden;
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  background: var(--scoreboard);
  color: var(--on-fill);
  text-align: center;
}

.header-art {
  position: absolute;
  top: 0;
  height: 100%;
  fill: none;
  stroke: var(--on-fill-tint);
  stroke-width: 1.2;
}

.header-art-start {
  left: 0;
}

.header-art-end {
  right: 2%;
}

.header-content {
  position: relative;
  max-width: var(--column-width);
  min-height: 178px;
  margin: 0 auto;
  padding: calc(var(--space-xxl) + env(safe-area-inset-top)) var(--space-lg) var(--space-xl);
}

.wordmark {
  padding-top: var(--space-md);
  font: 700 2rem/1.2 var(--font-condensed);
}

.scoreboard {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: var(--space-sm);
  margin-top: var(--space-md);
}

.scoreboard-date {
  font-size: 1rem;
}

.scoreboard-caption {
  color: var(--on-fill-muted);
  font-size: 0.8125rem;
}

.scoreboard-number {
  font: 700 min(3.5rem, 15vw) / 60px var(--font-condensed);
  white-space: nowrap;
}

.scoreboard-number s {
  color: var(--on-fill-muted);
  text-decoration-thickness: 3px;
}

.scoreboard-badge {
  display: inline-block;
  padding: 2px var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--danger);
  font-size: 0.8125rem;
  font-weight: 700;
}

.scoreboard-team {
  font-weight: 700;
  line-height: 1.25;
}

.scoreboard-team .shirt {
  width: 54px;
  margin: 2px auto;
}

@media (min-width: 900px) {
  .header-content {
    padding-block: var(--space-xxxl);
  }

  .scoreboard-date {
    font-size: 1.25rem;
  }
}
