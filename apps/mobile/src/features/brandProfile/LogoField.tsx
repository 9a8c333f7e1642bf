import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, isRefusal } from '@/api';
import { Avatar, Button, Field, IconTile, Progress, Row } from '@/ui';
import type { Logo } from './useLogo';

export function LogoField({ logo }: { logo: Logo }): ReactNode {
  const { t } = useTranslation(['brandProfile', 'common']);
  const { url, unfinished } = logo;
  const failed = unfinished?.stage === 'failed' ? unfinished : undefined;
  return (
    <Field
      label={t('logo.label')}
      optional
      hint={t('logo.hint')}
      error={failed && describeError(failed.error)}
    >
      <Row wrap>
        {url ? (
          <Avatar kind="brand" name={t('logo.label')} url={url} size={64} />
        ) : (
          <IconTile icon={ImagePlus} tone="muted" size={64} />
        )}
        {failed && !isRefusal(failed.error) ? (
          <Button variant="outline" label={t('common:retry')} onPress={logo.retry} />
        ) : (
          <Button
            variant="outline"
            label={t(url ? 'logo.change' : 'logo.add')}
            onPress={logo.pick}
          />
        )}
        {(url ?? unfinished) && (
          <Button variant="text" label={t('common:remove')} onPress={logo.remove} />
        )}
      </Row>
      {unfinished && 'fraction' in unfinished && (
        <Progress label={t('logo.uploading')} fraction={unfinished.fraction} />
      )}
    </Field>
  );
}
