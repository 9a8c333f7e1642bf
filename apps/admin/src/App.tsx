import { Center, Loader } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { sessionQuery } from './api/session';
import { useLanguage, useWords } from './i18n';
import { SignIn } from './session/SignIn';
import { Shell } from './shell/Shell';
import { LoadFailure } from './ui/States';

export function App(): ReactNode {
  const [language] = useLanguage();
  const words = useWords();
  const { data: admin, error, refetch } = useQuery(sessionQuery);

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = `${words.desk} · ${words.product}`;
  }, [language, words]);

  if (admin) return <Shell adminPhone={admin.phone} />;
  if (admin === null) return <SignIn />;
  return (
    <Center component="main" mih="100dvh">
      {error ? (
        <LoadFailure error={error} onRetry={() => void refetch()} />
      ) : (
        <Loader role="status" aria-label={words.loading} />
      )}
    </Center>
  );
}
