export { columnsNamed, onlyColumn, type ColumnNames } from './columns';
export { readDay } from './dates';
export { tableFault, tidy, type TableRow } from './row';
export { readTable, type TableFormat } from './table';
