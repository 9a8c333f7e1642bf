export { api, client, paged, replyOf } from './client';
export { describeError, errorCode, isRefusal } from './errors';
export { useIsInForeground, useIsOnline } from './online';
export { queryClient, toastFailure } from './queryClient';
export { authHeaders } from './session';
export { useUploads, type UploadItem, type Uploads } from './useUploads';
