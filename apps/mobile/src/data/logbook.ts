import type {
  BodyOf,
  ImportReport,
  LogbookLine,
  LogbookSummary,
  QueryOf,
  ReplyOf,
} from '@kickstand/contract';
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api } from './core/api';
import { paged, transient } from './core/cache';
import { garageKey } from './motorcycles';

type Pages = InfiniteData<ReplyOf<'listLogbook'>>;

const linesKey = (id: string): string[] => [...garageKey, id, 'logbook'];
const entryKey = (id: string, entryId: string): string[] => [...garageKey, id, 'entry', entryId];

export function useLogbook(id: string): UseInfiniteQueryResult<Pages> {
  return useInfiniteQuery({
    ...paged,
    queryKey: linesKey(id),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.listLogbook({ params: { id }, query: { cursor }, signal }),
  });
}

export function useLogbookSummary(id: string): UseQueryResult<LogbookSummary> {
  return useQuery({
    queryKey: [...garageKey, id, 'summary'],
    queryFn: ({ signal }) => api.getLogbookSummary({ params: { id }, signal }),
  });
}

/** Starts from the list's copy, so an entry opens at once, and offline. */
export function useEntry(id: string, entryId: string): UseQueryResult<LogbookLine> {
  const list = useQueryClient().getQueryState<Pages>(linesKey(id));
  return useQuery({
    ...transient,
    queryKey: entryKey(id, entryId),
    queryFn: ({ signal }) => api.getLogbookEntry({ params: { id, entryId }, signal }),
    initialData: list?.data?.pages
      .flatMap((page) => page.items)
      .find((line) => line.id === entryId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
  });
}

export interface ImportFile {
  /** Tells one choice of a file from the next, which may be the same file corrected. */
  id: string;
  name: string;
  bytes: Uint8Array;
}

export type ImportAnswers = Omit<QueryOf<'importLogbook'>, 'dryRun'>;

/** The last preview stays on screen while the file is read again with a new answer. */
export function useImportPreview(
  id: string,
  file: ImportFile,
  answers: ImportAnswers,
): UseQueryResult<ImportReport> {
  const request = { params: { id }, query: { ...answers, dryRun: true }, body: file.bytes };
  return useQuery({
    ...transient,
    queryKey: ['import', file.id, answers],
    queryFn: ({ signal }) => api.importLogbook({ ...request, signal }),
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
  });
}

interface LogbookWrites {
  add(body: BodyOf<'createLogbookEntry'>, idempotencyKey: string): Promise<void>;
  replace(entryId: string, body: BodyOf<'replaceLogbookEntry'>): Promise<void>;
  remove(entryId: string): Promise<void>;
  correctMileage(mileageKm: number): Promise<void>;
  importFile(file: ImportFile, answers: ImportAnswers): Promise<ImportReport>;
  overrideInterval(serviceTypeId: string, body: BodyOf<'overrideInterval'>): Promise<void>;
  resetInterval(serviceTypeId: string): Promise<void>;
}

export function useLogbookWrites(id: string): LogbookWrites {
  const cache = useQueryClient();
  // The mileage and what is due may have moved too, here and in the garage.
  const refresh = (): void => void cache.invalidateQueries({ queryKey: garageKey });
  const show = (entryId: string, saved?: LogbookLine): void => {
    cache.setQueryData<Pages>(linesKey(id), (list) => list && withLine(list, entryId, saved));
    cache.removeQueries({ queryKey: entryKey(id, entryId) });
    refresh();
  };
  return {
    add: (body, idempotencyKey) =>
      api
        .createLogbookEntry({ params: { id }, body, idempotencyKey })
        .then((saved) => show(saved.id, saved)),
    replace: (entryId, body) =>
      api
        .replaceLogbookEntry({ params: { id, entryId }, body })
        .then((saved) => show(entryId, saved)),
    remove: (entryId) =>
      api.deleteLogbookEntry({ params: { id, entryId } }).then(() => show(entryId)),
    correctMileage: (mileageKm) =>
      api.updateMotorcycle({ params: { id }, body: { mileageKm } }).then(refresh),
    importFile: (file, query) =>
      api.importLogbook({ params: { id }, query, body: file.bytes }).finally(refresh),
    overrideInterval: (serviceTypeId, body) =>
      api.overrideInterval({ params: { id, serviceTypeId }, body }).then(refresh),
    resetInterval: (serviceTypeId) =>
      api.resetInterval({ params: { id, serviceTypeId } }).then(refresh),
  };
}

/** The loaded pages without that entry, and with its saved form on the page that its date falls in. */
function withLine(list: Pages, entryId: string, saved?: LogbookLine): Pages {
  const home = list.pages.findIndex(
    ({ items, nextCursor }) => !nextCursor || items.some(({ date }) => saved && date <= saved.date),
  );
  const pages = list.pages.map((page, index) => {
    const items = page.items.filter((line) => line.id !== entryId);
    if (!saved || index !== home) return { ...page, items };
    return { ...page, items: [saved, ...items].sort((a, b) => b.date.localeCompare(a.date)) };
  });
  return { ...list, pages };
}

export function fetchLogbookCsv(id: string): Promise<string> {
  return api.exportLogbook({ params: { id } });
}
