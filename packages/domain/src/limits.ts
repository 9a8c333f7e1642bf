const MB = 1024 * 1024;

/** Input past one of these is refused, and the refusal names the limit. */
export const limits = {
  jsonBytes: MB,
  pageRows: 100,
  logoBytes: 2 * MB,
  imagePixels: 50_000_000,
  draftFileBytes: 200 * MB,
  draftFiles: 10,
  draftLinks: 10,
  nameChars: 80,
  titleChars: 120,
  briefChars: 3000,
  captionChars: 2200,
  noteChars: 1000,
  bioChars: 300,
  addressChars: 300,
  linkChars: 2000,
  deliverables: 20,
  creatorCategories: 5,
  slots: 100,
  daysToDeliver: 180,
  followers: 1_000_000_000,
  minDealPaise: 100,
  maxDealPaise: 5_00_00_000_00,
  brandsPerAgency: 500,
  bulkRows: 500,
} as const;
