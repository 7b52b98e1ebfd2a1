.share-sheet {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  background: #0006;
}
.share-sheet section {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 16px 16px 0 0;
  background: var(--card);
}
.share-sheet h2 {
  margin: 0;
  font:
    17px Pretendard-Bold,
    sans-serif;
}
.share-sheet :is(textarea, button) {
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  resize: none;
  word-break: break-all;
}
