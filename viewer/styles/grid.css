.grid {
  --axis-width: 38px;
  --min-row-height: var(--touch-size);
  /* The height of the title, status card, weekdays and actions. */
  --reserved-height: 310px;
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

.grid-header span {
  width: min(100%, 52px);
  padding: 3px 0;
  border-radius: var(--radius-pill);
  text-align: center;
}

.grid-body {
  position: relative;
  height: clamp(
    var(--total-weight) * var(--min-row-height),
    var(--viewport-height) - var(--reserved-height) - var(--selector-height, 0px),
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

.block {
  border-radius: calc(var(--radius-block) + 2px);
}

.block:focus-visible {
  z-index: 1;
  outline-offset: 0;
}

.block-content {
  position: absolute;
  inset: 2px 1px 1px 2px;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 3px;
  overflow: hidden;
  border-radius: var(--radius-block);
  white-space: pre;
}

@media screen {
  .grid-header .today {
    background: var(--accent);
    color: var(--on-accent);
    font-weight: 700;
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
    --reserved-height: 230px;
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
