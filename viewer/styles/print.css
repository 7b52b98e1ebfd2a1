@page {
  margin: 12mm;
}

@media print {
  :root {
    --page-margin: 0px;
    color-scheme: light;
    font-size: 13px;
    print-color-adjust: exact;
  }

  body,
  .timetable-page {
    display: block;
    min-height: 0;
  }

  .top-bar {
    float: right;
    padding: 4px 0;
  }

  .actions,
  .status-card,
  .week-bar .button,
  dialog[open],
  footer {
    display: none;
  }

  h1 {
    font-size: 1.8rem;
  }

  .week-bar,
  .printed-week {
    margin: 10px 0 0;
  }

  .printed-week {
    display: block;
    break-before: page;
  }

  .grid,
  .subjects {
    break-inside: avoid;
  }

  .grid {
    width: fit-content;
    margin: 4px auto 0;
  }

  .grid-body {
    width: var(--print-width);
    height: var(--print-height);
  }
}
