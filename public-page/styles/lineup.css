.shirt {
  display: block;
  flex: none;
  overflow: visible;
}

.shirt-outline {
  stroke: var(--pitch-line);
  stroke-width: 1px;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.card .shirt-outline {
  stroke: var(--border-strong);
}

.shirt-empty .shirt-outline {
  fill: rgb(0 0 0 / 12%);
  stroke-dasharray: 3 2.5;
}

.shirt text {
  font: 700 20px var(--font-condensed);
  text-anchor: middle;
}

.turf {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--pitch-dark)
    repeating-linear-gradient(
      var(--stripe-angle, 90deg),
      transparent 0 10%,
      var(--pitch-light) 10% 20%
    );
  color: var(--on-fill);
  text-align: center;
}

.pitch[data-orientation='portrait'] {
  --stripe-angle: 180deg;
}

.pitch-markings {
  width: 100%;
  height: 100%;
  fill: none;
  stroke: var(--pitch-line);
  stroke-opacity: 0.7;
  stroke-width: 1.5;
}

.pitch-marker {
  position: absolute;
}

.pitch-marker .shirt {
  width: 32px;
  margin: 0 auto;
}

/* In pixels, so that labels never overlap; the line-up card lists the names in scalable text. */
.pitch-marker p {
  overflow: hidden;
  font-size: 12px;
  font-weight: 700;
  line-height: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.draft {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-lg);
  min-height: min(56vw, 360px);
  padding: var(--space-xxl) var(--space-xl);
}

.draft::before {
  content: '';
  position: absolute;
  inset: var(--space-sm);
  border: 1.5px solid var(--pitch-line);
  border-radius: var(--radius-chip);
}

.draft-shirts {
  display: grid;
  gap: var(--space-sm) var(--space-xs);
}

.draft-shirts .shirt {
  width: 44px;
  max-width: 100%;
}

.draft-progress {
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--scrim);
  font-weight: 700;
}

.lineup,
.lineup-bench .players {
  display: grid;
  /* Two columns, or one when the text is enlarged. */
  grid-template-columns: repeat(auto-fill, minmax(max(7rem, 40%), 1fr));
  column-gap: var(--space-lg);
}

.lineup {
  row-gap: var(--space-md);
}

.lineup-bench {
  grid-column: 1 / -1;
}

.lineup-title {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding-bottom: var(--space-sm);
  font-size: 1rem;
  line-height: 1.25;
}

.lineup-title .shirt {
  width: 26px;
}

.players li {
  padding: var(--space-sm) 0;
  border-top: 1px solid var(--border);
}

.goalkeeper-badge {
  display: inline-block;
  margin-left: 6px;
  vertical-align: 1px;
  padding: 1px 5px;
  border-radius: var(--radius-badge);
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 0.6875rem;
  font-weight: 700;
  text-decoration: none;
}
