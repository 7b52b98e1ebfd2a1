<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="description" content="A class timetable shared with Weekglass." />
    <meta property="og:title" content="Weekglass" />
    <meta property="og:description" content="Class timetable · 수업 시간표" />
    <title>Weekglass</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="stylesheet" href="./styles/index.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>
      <p>Turn on JavaScript to see this timetable.</p>
      <p lang="ko">시간표를 보려면 자바스크립트를 켜 주세요.</p>
    </noscript>
  </body>
</html>
