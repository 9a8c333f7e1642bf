import { useState } from 'react';
import { useUploads, type UploadItem } from '@/api';
import { i18n } from '@/i18n';
import { pickMedia } from '@/platform/picker';
import { showToast } from '@/ui';

interface SavedLogo {
  logoId: string | null;
  logoUrl: string | null;
}

export interface Logo {
  id: string | null;
  url: string | null;
  /** The upload, while it runs or after it failed. */
  unfinished?: UploadItem;
  pick: () => void;
  retry: () => void;
  remove: () => void;
}

/** The logo that a form will send: the saved one, a newly uploaded one, or none. */
export function useLogo(saved?: SavedLogo): Logo {
  const uploads = useUploads('logo');
  const [kept, setKept] = useState(saved);
  const [upload] = uploads.items;
  const media = upload?.stage === 'done' ? upload.media : undefined;
  return {
    id: media?.id ?? kept?.logoId ?? null,
    url: media?.url ?? kept?.logoUrl ?? null,
    unfinished: media ? undefined : upload,
    pick: (): void => {
      pickMedia().then(
        (files) => {
          if (files.length === 0) return;
          uploads.clear();
          uploads.add(files);
        },
        () => showToast(i18n.t('errors:api.file_type_unsupported')),
      );
    },
    retry: () => upload && uploads.retry(upload.key),
    remove: () => (upload ? uploads.clear() : setKept(undefined)),
  };
}
