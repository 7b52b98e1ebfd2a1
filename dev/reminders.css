.reminder-banner {
  position: absolute;
  top: max(16px, env(safe-area-inset-top));
  right: 14px;
  left: 14px;
  display: flex;
  max-width: 420px;
  align-items: center;
  gap: 12px;
  margin: 0 auto;
  padding: 13px 14px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 30px #0004;
  pointer-events: none;
}
.reminder-banner p {
  display: grid;
  flex: 1;
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.reminder-banner strong {
  font:
    15px Pretendard-Bold,
    sans-serif;
}
.reminder-banner button {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--page);
  color: inherit;
  cursor: pointer;
  pointer-events: auto;
}

.panel .reminder-list {
  max-height: 120px;
  margin-bottom: 8px;
  overflow-y: auto;
}
.reminder-list li {
  display: grid;
  grid-template-columns: 120px 1fr auto;
  gap: 8px;
}
.reminder-list span {
  overflow: hidden;
  color: var(--text);
  text-overflow: ellipsis;
  white-space: nowrap;
}
