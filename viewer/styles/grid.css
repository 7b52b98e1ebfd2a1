.grid {
  --axis-width: 38px;
  --min-row-height: var(--touch-size);
  /* The height of the title, status card, week bar, headings and actions. */
  --reserved-height: 360px;
  /* On a phone the grid extends into the page margins, as in the app. */
  margin: 0 calc(4px - var(--page-margin)) 0 calc(-1 * var(--page-margin));
  padding-left: var(--axis-width);
}

.grid-header {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  justify-items: center;
  padding: 2px 0 5px;
  color: var(--text-secondary);
  font-size: 13px;
}

.day-heading {
  display: grid;
  place-content: start center;
  justify-items: center;
  text-align: center;
}

.day-of-month {
  min-width: 32px;
  padding: 1px 4px;
  border-radius: var(--radius-pill);
  color: var(--text);
  font-size: 16px;
}

.day-caption {
  color: var(--accent);
  font-size: 12px;
}

.grid-body {
  position: relative;
  height: clamp(
    var(--total-weight) * var(--min-row-height),
    var(--viewport-height) - var(--reserved-height),
    var(--total-weight) * 92px
  );
}

.grid-body::after {
  content: '';
  position: absolute;
  inset: 100% 0 auto calc(-1 * var(--axis-width));
  border-top: 1px solid var(--line);
}

.grid-row,
.row-label {
  border-top: 1px solid var(--line);
}

.grid-row.break {
  background: var(--surface);
}

.grid-column {
  border-left: 1px solid var(--line);
}

.row-label {
  position: absolute;
  inset: -1px 100% 0 auto;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: var(--axis-width);
  background: inherit;
  color: var(--text-secondary);
  font-size: 10px;
  line-height: 1.3;
}

.row-label b {
  font-size: 1.3em;
}

.hour .row-label {
  justify-content: start;
  padding-top: 3px;
}

.lines {
  text-align: center;
  white-space: pre;
}

.day-off {
  border: 1.5px solid transparent;
  border-radius: calc(var(--radius-block) + 2px);
  background: var(--surface) padding-box;
}

.day-off-label {
  display: grid;
  place-content: center;
  color: var(--text-secondary);
}

.block {
  border-radius: calc(var(--radius-block) + 2px);
}

.block:focus-visible {
  z-index: 1;
  outline-offset: 0;
}

.block-content {
  --block-fill: var(--light-block-fill);
  --block-text: var(--light-block-text);
  position: absolute;
  inset: 2px 1px 1px 2px;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: var(--radius-block);
  background: var(--block-fill);
  color: var(--block-text);
}

.block-content.cancelled {
  border: 1px dashed var(--control);
}

.cancelled b {
  text-decoration: line-through;
}

.test-pill:not(:empty) {
  display: flex;
  margin-top: 1px;
  padding: 0 5px;
  border-radius: var(--radius-pill);
  background: var(--block-text);
  color: var(--block-fill);
}

.marks {
  position: absolute;
  inset: 2px 3px auto auto;
  display: flex;
  gap: 1px;
}

.marks svg {
  width: 11px;
  stroke-width: 2.75;
}

@media screen and (prefers-color-scheme: dark) {
  .block-content {
    --block-fill: var(--dark-block-fill);
    --block-text: var(--dark-block-text);
  }
}

@media screen {
  .today {
    color: var(--accent);
    font-weight: 700;
  }

  .today .day-of-month {
    background: var(--accent);
    color: var(--on-accent);
  }

  .block.current {
    z-index: 1;
  }

  .block.current .block-content {
    box-shadow:
      0 0 0 2px var(--text),
      inset 0 0 0 1px var(--background);
  }
}

@media screen and (min-width: 720px) {
  .grid {
    --axis-width: 52px;
    --min-row-height: 56px;
    --reserved-height: 285px;
    margin: 0;
  }

  .grid-header {
    padding-bottom: 8px;
    font-size: 14px;
  }

  .row-label {
    font-size: 11px;
  }
}
