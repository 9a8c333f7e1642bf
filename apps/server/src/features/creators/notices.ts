import { appPaths } from '@seedha/api';
import { defineNotice } from '../notifications';

export const instagramStale = defineNotice({
  kind: 'instagram_stale',
  topic: 'account',
  targetPath: () => appPaths.profile,
  en: () => ({
    title: 'Reconnect Instagram',
    body: 'Reconnect to keep applying. Your running deals are safe.',
  }),
  hi: () => ({
    title: 'Instagram दोबारा जोड़ें',
    body: 'अप्लाई करते रहने के लिए दोबारा जोड़ें। आपकी चल रही डील सुरक्षित हैं।',
  }),
});
