.timetable-page,
.overview {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.actions {
  position: fixed;
  inset: auto 0 0;
  z-index: 2;
  display: flex;
  gap: 8px;
  padding: 10px var(--page-margin);
  border-top: 1px solid var(--line);
  background: var(--background);
}

.actions .button {
  flex: auto;
  /* The fixed bar would otherwise cover the grid at a large browser text size. */
  font-size: min(1rem, 20px);
}

.print-button {
  display: none;
}

.color-bar {
  flex: none;
  width: 5px;
  margin: 2px 0;
  border-radius: var(--radius-pill);
  background: var(--control);
}

.status-card {
  display: grid;
  grid-template-columns: auto 1fr fit-content(45%);
  gap: 9px 10px;
  padding: 11px 14px;
  border-radius: var(--radius-card);
  background: var(--surface);
  font-size: min(1rem, 20px);
}

.countdown {
  color: var(--accent);
  text-align: right;
}

.progress-bar {
  grid-column: 1 / -1;
  border-radius: var(--radius-pill);
  background: var(--line);
}

.progress-bar::before {
  content: '';
  display: block;
  width: calc(var(--progress) * 100%);
  height: 4px;
  border-radius: inherit;
  background: var(--accent);
}

.week-bar,
.week-title {
  display: flex;
  align-items: center;
}

.week-bar {
  margin: -8px -12px 0 0;
}

.week-title {
  flex: 1;
  flex-wrap: wrap;
  column-gap: 8px;
}

.week-title h2 {
  font-size: 0.9375rem;
}

.tag {
  padding: 3px 9px;
  border-radius: var(--radius-pill);
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 0.75rem;
}

.printed-week {
  display: none;
}

.class-details {
  display: flex;
  gap: 10px;
}

.subjects {
  margin-top: 22px;
}

.subjects ul {
  columns: 17rem;
  column-gap: 24px;
  margin-top: 14px;
}

.subjects li {
  padding-bottom: 1.125rem;
  break-inside: avoid;
}

footer {
  /* Clears the fixed actions. */
  margin: 10px 0 6rem;
  padding-top: 6px;
}

@media screen and (min-width: 720px) {
  .actions {
    position: static;
    padding: 0;
    border: 0;
  }

  .actions .button {
    display: flex;
    min-height: var(--touch-size);
    font-size: min(0.9375rem, 20px);
  }

  .overview {
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
    gap: 24px;
    margin: 8px 0 6px;
  }

  .overview h1 {
    font-size: 2rem;
  }

  .overview h1 + .caption {
    font-size: 0.9375rem;
  }

  .status-card {
    flex: 0 0 min(420px, 56%);
  }

  .week-title h2 {
    font-size: 1.1875rem;
  }

  footer {
    margin-bottom: 32px;
  }
}
