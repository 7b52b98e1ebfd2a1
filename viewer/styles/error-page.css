.error-page {
  display: grid;
  justify-items: center;
  gap: 10px;
  width: 100%;
  max-width: 340px;
  margin: auto;
  padding-bottom: 12vh;
  text-align: center;
}

.error-page p {
  margin-bottom: 14px;
}

.error-page .button {
  width: min(100%, 280px);
}

.illustration {
  position: relative;
  width: 186px;
  height: 148px;
  margin-bottom: 16px;
  border: 14px solid transparent;
  border-radius: var(--radius-sheet);
  background: var(--surface);
}

.illustration span::before {
  content: '';
  position: absolute;
  inset: 2px;
  border-radius: var(--radius-block);
}

.illustration .filled::before {
  background: currentColor;
}

.illustration .missing::before {
  border: 2px dashed var(--control);
}
