@import './base.css';
@import './controls.css';
@import './timetable-page.css';
@import './grid.css';
@import './error-page.css';
@import './print.css';
