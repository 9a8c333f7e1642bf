import { v7 } from 'uuid';

/** Ids sort by when they were made, so lists page by id alone. */
export const newId = (): string => v7();
