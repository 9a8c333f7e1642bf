export { drawRule, inks, page, renderPdf, textStyles } from './document';
export { reportPdf, type ReportColumn } from './report';
export { drawText, type Pdf, type TextBox, type TextStyle } from './text';
export { longDay, rupees } from './words';
