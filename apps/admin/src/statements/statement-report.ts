import { fileBody, type Schemas } from '@seedha/api';
import { limits } from '@seedha/domain';
import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { client } from '../api/client';

export type Report = Schemas['StatementReport'];
export type ReportedCredit = Schemas['ReportedCredit'];

export interface ChosenFile {
  file: File;
  /** Tells one choice from the next, since a file cannot be part of a key. */
  turn: number;
}

/** Held in the cache, so that it outlives a visit to a transfer, and goes at sign-out. */
const chosenFile = queryOptions<ChosenFile>({
  queryKey: ['statement-file'],
  queryFn: skipToken,
  gcTime: Infinity,
});

export function useChosenFile(): [ChosenFile | undefined, (file: File) => void] {
  const queryClient = useQueryClient();
  const { data } = useQuery(chosenFile);
  const turn = (data?.turn ?? 0) + 1;
  return [data, (file): void => void queryClient.setQueryData(chosenFile.queryKey, { file, turn })];
}

export const isTooLarge = (file: File): boolean => file.size > limits.importBytes;

/** The server keeps no file, so each fresh look sends it again. */
export function useReport({ file, turn }: ChosenFile): UseQueryResult<Report | undefined> {
  return useQuery({
    queryKey: ['statement-report', turn],
    queryFn: async ({ signal }) =>
      (await client.POST('/admin/bank-statements/match', { ...fileBody(file), signal })).data,
    enabled: !isTooLarge(file),
    refetchOnWindowFocus: false,
  });
}
