@font-face {
  font-family: Pretendard-Medium;
  src: url('../assets/fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../assets/fonts/Pretendard-Bold.otf');
}
@font-face {
  font-family: Pretendard-Black;
  src: url('../assets/fonts/Pretendard-Black.otf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e4e6e9, #0d0e0f);
  --card: light-dark(#fff, #18191b);
  --surface: light-dark(#f4f5f6, #2a2c30);
  --text: light-dark(#111315, #f5f6f7);
  --text-secondary: light-dark(#5f646b, #a9aeb5);
  --accent: light-dark(#007a74, #4fd8ce);
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Pretendard-Medium,
    sans-serif;
  word-break: keep-all;
  font-synthesis: none;
}
/* A phone draws no outline around a focused text field. react-native-web gives each of its inputs a `dir`. */
:is(input, textarea)[dir] {
  outline: none;
}
#root {
  display: flex;
  height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: 40px;
}

.device {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
  box-sizing: border-box;
  background: var(--card);
}
.device [role='slider'] {
  user-select: none;
}
/* A browser scrolls an `overflow: hidden` box to reveal a focused field, which displaces a sheet as it slides in. */
.device [style*='overflow: hidden'] {
  overflow: clip !important;
}
.device * {
  scrollbar-width: none;
}
/* react-native-web draws a switch as a thin track and a thumb before its input. These rules give it a phone's shape. */
.device :has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
    background: light-dark(#c9cdd2, #55585f) !important;
  }
  > :nth-child(2) {
    inset-inline-start: 0;
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background: #fff !important;
    box-shadow: 0 1px 3px #0003 !important;
  }
  &:has(:checked) > :nth-child(1) {
    background: var(--accent) !important;
  }
  &:has(:checked) > :nth-child(2) {
    inset-inline-start: 20px;
  }
}
.panel {
  display: none;
}

/* A touch screen is a phone or a tablet, where the app fills the window. */
@media (min-width: 860px) and (pointer: fine) {
  .device {
    width: 393px;
    height: min(852px, 100dvh - 32px);
    padding: 24px 0 16px;
    border-radius: 40px;
    box-shadow:
      0 0 0 6px #2a2c30,
      0 20px 60px #0004;
  }
  .panel {
    display: grid;
    align-content: start;
    gap: 12px;
    width: 360px;
    height: min(852px, 100dvh - 32px);
    overflow-y: auto;
  }
}

.panel section {
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--card);
}
.panel h2 {
  margin: 0 0 8px;
  font:
    15px Pretendard-Bold,
    sans-serif;
}
.panel p,
.panel ul {
  margin: 0;
  padding: 0;
  color: var(--text-secondary);
  list-style: none;
}
.panel label {
  display: flex;
  min-height: 32px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel input {
  accent-color: var(--accent);
}
.panel :is(button, select, input[type='datetime-local']) {
  padding: 5px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel .columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: 20px;
}
.panel img {
  height: 120px;
  border-radius: 8px;
}
