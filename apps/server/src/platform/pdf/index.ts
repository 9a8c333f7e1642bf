export { drawRule, inks, page, renderPdf, textStyles } from './document';
export { drawText, type Pdf, type TextBox, type TextStyle } from './text';
