.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 6px 16px;
  border-radius: var(--radius-button);
  color: var(--accent);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.button.secondary {
  background: var(--accent-surface);
}

@media (hover: hover) {
  :is(.button, .block):hover {
    opacity: 0.88;
  }
}

:is(.button, .block):active {
  opacity: 0.7;
}

.button[hidden] {
  display: none;
}

.today-button,
.icon-button {
  flex: none;
  min-width: var(--touch-size);
  min-height: var(--touch-size);
  padding: 0 8px;
  font-size: 0.875rem;
}

.icon-button svg {
  width: 20px;
  color: var(--text);
  stroke-width: 1.9;
}

dialog {
  width: 100%;
  max-width: 560px;
  margin: auto auto 0;
  border: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--sheet);
  color: inherit;
}

dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.dialog-body {
  display: grid;
  gap: 10px;
  padding: 22px 20px 20px;
}

.dialog-body > :last-child {
  margin-top: 10px;
}

@media (min-width: 720px) {
  dialog {
    max-width: 400px;
    margin: auto;
    border-radius: var(--radius-sheet);
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog {
    animation: slide-in 180ms ease-out;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(24px);
  }
}
