import type { Schemas } from '@seedha/api';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Icon,
  IconTile,
  radius,
  space,
  Text,
  Touchable,
  touchTarget,
  openOutside,
} from '@/ui';
import { Gallery } from './Gallery';

/** Leads with the site's name, so that nobody opens a stranger's link blind. */
function LinkRow({ url }: { url: string }): ReactNode {
  return (
    <Touchable
      role="link"
      onPress={() => openOutside(url)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: touchTarget,
        borderRadius: radius.md,
      }}
    >
      <IconTile icon={Link} />
      <Column gap="none" grow>
        <Text variant="strong" tone="primary">
          {new URL(url).hostname}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {url}
        </Text>
      </Column>
      <Icon icon={ExternalLink} tone="muted" />
    </Touchable>
  );
}

/** One version's files, links and caption. It fills a flush card. */
export function DraftView({ draft }: { draft: Schemas['Draft'] }): ReactNode {
  const { t } = useTranslation('deals');
  const { files, links, caption } = draft;
  return (
    <>
      <Gallery files={files} />
      {(links.length > 0 || caption !== '') && (
        <Column style={{ padding: space.lg }}>
          {links.map((url, index) => (
            <LinkRow key={index} url={url} />
          ))}
          {caption !== '' && (
            <Column gap="none">
              <Text variant="caption" tone="muted">
                {t('media.caption')}
              </Text>
              <Text selectable>{caption}</Text>
            </Column>
          )}
        </Column>
      )}
    </>
  );
}
